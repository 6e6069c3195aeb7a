import { defineTexts } from '../../shared/i18n/translate';

export const texts = defineTexts('settings', {
  en: {
    notifications: 'Notifications',
    newInvoice: 'New invoice',
    newInvoiceDetail: 'When a bill is issued',
    reminders: 'Reminders',
    remindersDetail: 'Daily at 09:00, from five days before a bill is due until it is paid',
    offers: 'Offers',
    offersDetail: 'Special offers from your supplier',
    notSaved: '“{{name}}” was not changed.',
    mayBeLate: 'While the app is closed, news of a bill or a payment can arrive late.',
    onlyWhileOpen: 'In a browser, notifications appear only while this page is open.',
    unasked: 'This phone shows no notifications from the app until you allow them.',
    unaskedAction: 'Allow notifications',
    denied: 'Notifications are off for this app. Enable them in the phone’s settings.',
    deniedAction: 'Open phone settings',
    language: 'Language',
    deviceLanguage: 'Same as this device',
    changePassword: 'Change password',
    changeEmail: 'Change e-mail',
    devices: 'Signed-in devices',
    yourData: 'Your data',
    deletionDetail:
      'Deletion erases your account in this app. Your contracts go on, and the supplier keeps its billing records.',
    requestDeletion: 'Request data deletion',
    deletionTitle: 'Delete the data of {{name}}?',
    deletionWarning:
      'Once the supplier completes the request, you can no longer sign in and your guests lose access. This cannot be undone.',
    deletionPending:
      'Deletion is pending, as you asked on {{day}}. You will get an e-mail when it is done.',
  },
  hr: {
    notifications: 'Obavijesti',
    newInvoice: 'Novi račun',
    newInvoiceDetail: 'Kad je izdan račun',
    reminders: 'Podsjetnici',
    remindersDetail: 'Svaki dan u 09:00, od pet dana prije dospijeća do plaćanja računa',
    offers: 'Ponude',
    offersDetail: 'Posebne ponude Vašeg opskrbljivača',
    notSaved: 'Postavka „{{name}}” nije promijenjena.',
    mayBeLate: 'Dok je aplikacija zatvorena, vijest o računu ili uplati može kasniti.',
    onlyWhileOpen: 'U pregledniku se obavijesti prikazuju samo dok je ova stranica otvorena.',
    unasked: 'Telefon neće prikazivati obavijesti aplikacije dok ih ne dopustite.',
    unaskedAction: 'Dopusti obavijesti',
    denied: 'Obavijesti su za ovu aplikaciju isključene. Uključite ih u postavkama telefona.',
    deniedAction: 'Otvori postavke telefona',
    language: 'Jezik',
    deviceLanguage: 'Kao na uređaju',
    changePassword: 'Promjena lozinke',
    changeEmail: 'Promjena e-adrese',
    devices: 'Prijavljeni uređaji',
    yourData: 'Vaši podaci',
    deletionDetail:
      'Briše se Vaš korisnički račun u ovoj aplikaciji. Ugovori i dalje vrijede, a opskrbljivač čuva podatke o obračunu.',
    requestDeletion: 'Zatraži brisanje podataka',
    deletionTitle: 'Izbrisati podatke profila {{name}}?',
    deletionWarning:
      'Kad opskrbljivač provede zahtjev, više se nećete moći prijaviti, a Vaši gosti gube pristup. To se ne može poništiti.',
    deletionPending:
      'Zahtjev za brisanje od {{day}} je u obradi. Javit ćemo Vam e-poštom kad bude proveden.',
  },
});
