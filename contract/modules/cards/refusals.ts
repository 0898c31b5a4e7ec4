import { defineRefusals } from '@contract/kit/refusal';

export const refuseCard = defineRefusals({
  'card-text-too-heavy': [400, 'The text is larger than {{kilobytes}} KB'],
  'card-no-recipient': [400, 'Choose who gets the card'],
  'card-to-self': [400, 'You cannot send a card to yourself'],
  'card-group-empty': [400, 'Nobody in the chosen groups can get a card from you'],
  'card-too-many-recipients': [400, 'A card can go to at most {{max}} people'],
  'card-too-many-signers': [400, 'At most {{max}} people can be invited to sign'],
  'card-recipient-as-signer': [400, 'Someone who gets the card cannot sign it'],
  'card-needs-time': [400, 'Choose a delivery time in the future'],
  'card-too-far-ahead': [400, 'A card can be scheduled at most {{days}} days ahead'],
  'card-design-unavailable': [400, 'This design is not available. Choose another'],
  'card-value-unavailable': [400, 'This company value no longer exists'],
  'card-text-area-outside': [400, 'The text area must lie inside the card'],
  'card-wall-off': [403, 'Your company does not use the wall'],
  'card-group-cards-off': [403, 'Your company does not use group cards'],
  'card-whole-groups-off': [403, 'Your company does not allow cards to whole groups'],
  'card-already-delivered': [409, 'The card’s delivery time has passed, so it can no longer be changed'],
  'card-recipients-fixed': [409, 'Colleagues were invited to sign this card, so its recipients stay as they are'],
  'card-not-offered': [409, 'This card is not offered for the wall'],
  'card-taken-down': [409, 'An admin took this card off the wall'],
  'card-nobody-to-review': [
    409,
    'Every admin wrote or signed this card, so nobody could review a report. You can remove it',
  ],
  'card-last-design': [409, 'At least one design must stay on'],
  'card-too-many-designs': [409, 'A company can have at most {{max}} designs of its own'],
});
