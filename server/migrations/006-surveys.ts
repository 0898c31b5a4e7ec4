export const surveys = /* sql */ `
select;
`;
