export const cards = /* sql */ `
select;
`;
