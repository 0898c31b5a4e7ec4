const texts = (camera, microphone, choosing, saving) => ({
  NSCameraUsageDescription: camera,
  NSMicrophoneUsageDescription: microphone,
  NSPhotoLibraryUsageDescription: choosing,
  // The share sheet's "Save Image" needs it.
  NSPhotoLibraryAddUsageDescription: saving,
});

/** What iOS says when it asks for a permission. Its pickers and share sheet speak only the languages listed here. */
exports.permissionTexts = {
  en: texts(
    'Take photos for chats and forms, and scan your access letter.',
    'Record voice messages.',
    'Choose photos to send.',
    'Save photos and cards to your library.',
  ),
  de: texts(
    'Fotos für Chats und Formulare aufnehmen und deinen Zugangsbrief scannen.',
    'Sprachnachrichten aufnehmen.',
    'Fotos zum Senden auswählen.',
    'Fotos und Karten in deiner Mediathek speichern.',
  ),
  fr: texts(
    'Prendre des photos pour les discussions et les formulaires, et scanner votre lettre d’accès.',
    'Enregistrer des messages vocaux.',
    'Choisir des photos à envoyer.',
    'Enregistrer des photos et des cartes dans votre photothèque.',
  ),
  it: texts(
    'Scatta foto per chat e moduli e scansiona la tua lettera di accesso.',
    'Registra messaggi vocali.',
    'Scegli le foto da inviare.',
    'Salva foto e biglietti nella tua libreria.',
  ),
  pt: texts(
    'Tirar fotografias para conversas e formulários e ler a carta de acesso.',
    'Gravar mensagens de voz.',
    'Escolher fotografias para enviar.',
    'Guardar fotografias e cartões na fototeca.',
  ),
};
