export const chat = /* sql */ `
select;
`;
