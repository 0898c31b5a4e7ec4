/** On a phone, the touch that opened a menu never reaches it. */
export function ignoreLiftingFinger(): void {}
