export default {
  directory: 'Directory',
  description: 'Colleagues with their role and work phone',
  searchHint: 'Name, role or phone number',
  profile: 'Profile',
  role: 'Role',
  department: 'Department',
  workPhone: 'Work phone',
  location: 'Location',
  call: 'Call',
};
