export const planner = /* sql */ `
select;
`;
