export default {
  wrote: '{{name}}: {{text}}',
  mentioned: '{{name}} mentioned you: {{text}}',
  titleWithCount: '{{title}} ({{unreadCount}} new)',
};
