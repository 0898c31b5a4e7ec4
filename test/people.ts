/** Adds signed-in people by name: `['Anna', {displayName: 'Marc', isApprover: true}]` gives `{admin, anna, marc}`. */
export async function withPeople(admin, people) {
  const profiles = people.map((person) => (typeof person === 'string' ? { displayName: person } : person));
  const added = await Promise.all(
    profiles.map((profile) =>
      admin.addPerson({ username: profile.displayName.split(' ')[0].toLowerCase(), ...profile }),
    ),
  );
  return { admin, ...Object.fromEntries(added.map((person) => [person.user.username, person])) };
}
