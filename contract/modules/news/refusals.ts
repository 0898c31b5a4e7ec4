import { defineRefusals } from '@contract/kit/refusal';

export const refuseNews = defineRefusals({ 'comments-off': [409, 'Comments are switched off for this post'] });
