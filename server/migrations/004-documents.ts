export const documents = /* sql */ `
select;
`;
