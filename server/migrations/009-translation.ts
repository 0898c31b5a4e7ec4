export const translation = /* sql */ `
select;
`;
