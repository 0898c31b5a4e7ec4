export default {
  morning: 'Good morning, {{name}}',
  afternoon: 'Good afternoon, {{name}}',
  evening: 'Good evening, {{name}}',
  notSent: 'Not sent',
  notSentBecause: '{{module}}: switched off before this could be sent',
};
