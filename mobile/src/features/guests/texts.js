import { defineTexts } from '../../shared/i18n/translate';

export const texts = defineTexts('guests', {
  en: {
    none: 'No guests yet',
    tally: 'Guests: {{taken}} of {{most}}',
    active: 'Follows this contract',
    invited: 'Invited, not registered yet',
    inviteTitle: 'Invite a guest',
    whatGuestsSee:
      'A guest sees this contract’s consumption and bills, and can change nothing. Someone without an account can register later with this address.',
    email: 'Guest’s e-mail',
    invite: 'Send invitation',
    sent: 'Invitation sent to {{email}}',
    full: 'All places are taken. Revoke a guest to invite another.',
    closed: 'Only the holder of an active contract can have guests.',
    revoke: 'Revoke',
    revokeWhom: 'Revoke {{email}}',
    revokeTitle: 'Revoke this guest?',
    revokeDetail: '{{email}} will no longer see this contract. You can invite them again.',
    revoked: 'Access revoked',
  },
  hr: {
    none: 'Još nema gostiju',
    tally: 'Gosti: {{taken}} od {{most}}',
    active: 'Prati ovaj ugovor',
    invited: 'Poziv je poslan, čeka se registracija',
    inviteTitle: 'Pozovite gosta',
    whatGuestsSee:
      'Gost vidi potrošnju i račune ovog ugovora, a ništa ne može mijenjati. Tko nema korisnički račun, može se poslije registrirati tom adresom.',
    email: 'E-adresa gosta',
    invite: 'Pošalji poziv',
    sent: 'Poziv je poslan na {{email}}',
    full: 'Sva su mjesta popunjena. Opozovite jednog gosta da biste pozvali drugoga.',
    closed: 'Goste može imati samo nositelj aktivnog ugovora.',
    revoke: 'Opozovi',
    revokeWhom: 'Opozovi {{email}}',
    revokeTitle: 'Opozvati ovog gosta?',
    revokeDetail: '{{email}} više neće vidjeti ovaj ugovor. Poziv možete poslati ponovno.',
    revoked: 'Pristup je opozvan',
  },
});
