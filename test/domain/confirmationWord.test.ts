import { matchesConfirmationWord } from '@/lib/domain/confirmationWord';

describe('matchesConfirmationWord', () => {
  it.each(['LÖSCHEN', 'löschen', ' Löschen ', 'lö schen', 'LOESCHEN', 'lo\u0308schen'])(
    'accepts %j',
    (text) => {
      expect(matchesConfirmationWord(text, 'LÖSCHEN')).toBe(true);
    },
  );

  it.each(['', 'LÖSCHE', 'nicht löschen', 'DELETE'])('rejects %j', (text) => {
    expect(matchesConfirmationWord(text, 'LÖSCHEN')).toBe(false);
  });
});
