const PROFILE_DELETED = {
  en: {
    subject: 'Your profile has been deleted',
    paragraphs: [
      'As you asked, we have erased your profile in the Utility Account app, with its messages, guests and the files that you sent.',
      'Your contracts go on as before, and we keep their bills and other billing records. You can register again at any time.',
    ],
  },
  hr: {
    subject: 'Vaš je profil izbrisan',
    paragraphs: [
      'Na Vaš smo zahtjev izbrisali Vaš profil u aplikaciji Utility Account, zajedno s porukama, gostima i datotekama koje ste poslali.',
      'Vaši ugovori vrijede i dalje, a račune i ostale obračunske podatke čuvamo. Ponovno se možete registrirati bilo kada.',
    ],
  },
};

export const mails = {
  profileDeleted: (ctx, { to, language }) => ({ to, language, ...PROFILE_DELETED[language] }),
};
