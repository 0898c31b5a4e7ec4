import { defineRefusals } from '@contract/kit/refusal';

export const refuseDocument = defineRefusals({
  'invalid-item-name': [400, 'A name cannot hold a slash or a line break, or be only dots'],
  'folder-too-deep': [400, 'Folders can be nested at most {{max}} deep'],
  'folder-into-itself': [400, 'A folder cannot be moved into itself'],
  'audience-excludes-you': [400, 'You would lose access yourself. Add one of your groups, or ask an admin'],
  'editor-outside-audience': [400, '{{name}} cannot see this folder, and so cannot edit it'],
  'folder-holds-hidden-items': [403, 'This folder holds things that you cannot see. Ask an admin'],
  'item-name-taken': [409, 'The name {{name}} is taken in this folder'],
  'move-widens-access': [409, 'More people could see {{name}} there'],
  'restore-folder-first': [409, 'Restore the folder {{name}} first'],
  'reading-not-required': [409, 'This document is not required reading'],
});
