import { defineRefusals } from '@contract/kit/refusal';

export const refuseForm = defineRefusals({
  'not-a-number': [400, 'Enter a number, such as 12 or 7.5'],
  'not-an-amount': [400, 'Enter an amount, such as 45.50'],
  'amount-not-positive': [400, 'The amount must be above 0'],
  'amount-too-precise': [400, 'At most 2 decimals'],
  'range-incomplete': [400, 'Choose both a start and an end'],
  'range-reversed': [400, 'The end must be on or after the start'],
  'too-many-attachments': [400, 'At most {{max}} photos in one form'],
  'own-request': [403, 'You cannot decide your own request'],
  'not-an-approver': [409, '{{name}} has no approver rights, or has left'],
  'nobody-to-decide': [409, 'Nobody else could decide this request. Ask an admin to add an approver'],
  'already-decided': [409, 'This request has already been decided'],
  'template-has-requests': [409, 'Requests made with this form are still waiting for a decision'],
});
