import type { photos as english } from '@/lib/i18n/en/photos';

export const photos: typeof english = {
  title: 'Fotos',
  limit: 'Hier ist Platz für {{maxCount}} Fotos. Entfernen Sie eines, um ein neues hinzuzufügen.',
  photo: 'Foto {{number}}',
  takenOn: 'Foto vom {{date}}',
  remove: 'Foto {{number}} entfernen',
  camera: 'Kamera',
  gallery: 'Galerie',
  hint: 'Eine Münze oder ein Lineal daneben zeigt die Größe.',
  oversized: 'Ein Foto ist zu groß. Wählen Sie eines mit höchstens {{megapixels}} Megapixeln.',
  pickFailed:
    'Das Foto lässt sich nicht öffnen. Vielleicht ist es beschädigt oder nur in der Cloud gespeichert.',
  beforehand: 'Vorher',
  compare: 'Vergleichen',
  compareTitle: 'Fotos vergleichen',
  leftPhoto: 'Linkes Foto',
  rightPhoto: 'Rechtes Foto',
  zoomHint: 'Mit zwei Fingern oder Doppeltipp zoomen.',
};
