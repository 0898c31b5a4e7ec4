export const news = /* sql */ `
select;
`;
