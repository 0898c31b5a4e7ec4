export const preferences = /* sql */ `
select;
`;
