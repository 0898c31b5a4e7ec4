import { defineRefusals } from '@contract/kit/refusal';

export const refusePlanner = defineRefusals({
  'end-not-after-start': [400, 'The end must be after the start'],
  'period-too-long': [400, 'At most {{days}} days'],
  'resource-booked': [409, 'Resource already booked {{start}}–{{end}}'],
  'resource-name-taken': [409, 'A resource with this name exists already'],
  'resource-removed': [409, '{{name}} can no longer be booked'],
});
