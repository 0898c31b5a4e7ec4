export default {
  switchedOff: 'This function is no longer available to you.',
  notAvailable: 'Not available',
  notAvailableTitle: 'This page is not available to you',
  notAvailableCaption: 'If you need it, ask an admin of your company.',
  goHome: 'Go to Home',
  company: 'Company',
  content: 'Content',
  crashTitle: 'Something went wrong',
  crashCaption: 'Messages that are waiting to be sent are safe.',
};
