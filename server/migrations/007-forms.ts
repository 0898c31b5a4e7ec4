export const forms = /* sql */ `
select;
`;
