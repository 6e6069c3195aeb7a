// Every route, with the title in its header.

/** Reachable whether or not a profile is on screen, since adding one signs nobody out. */
export const OPEN_ROUTES = {
  SignIn: { en: 'Sign in', hr: 'Prijava' },
  Register: { en: 'Register', hr: 'Registracija' },
  Verify: { en: 'Verify e-mail', hr: 'Potvrda e-adrese' },
  ForgotPassword: { en: 'Forgot password', hr: 'Zaboravljena lozinka' },
  ResetPassword: { en: 'New password', hr: 'Nova lozinka' },
  Profiles: { en: 'Profiles', hr: 'Profili' },
  ManageProfile: { en: 'Profile', hr: 'Profil' },
};

export const PROFILE_ROUTES = {
  Home: { en: '', hr: '' },
  LinkMeter: { en: 'Link meter', hr: 'Povezivanje brojila' },
  ConfirmLink: { en: 'Confirm link', hr: 'Potvrda povezivanja' },
  MeterDetail: { en: 'Meter', hr: 'Brojilo' },
  AllMeters: { en: 'All meters', hr: 'Sva brojila' },
  ConsumptionYears: { en: 'Years', hr: 'Godine' },
  ConsumptionTable: { en: 'Table', hr: 'Tablica' },
  BillDetail: { en: 'Bill', hr: 'Račun' },
  PaymentBarcode: { en: 'Payment barcode', hr: 'Barkod za plaćanje' },
  OpenBills: { en: 'Open bills', hr: 'Otvoreni računi' },
  DeliveryMethod: { en: 'Delivery method', hr: 'Dostava računa' },
  SubmitReading: { en: 'Submit reading', hr: 'Dostava očitanja' },
  ChangeAddress: { en: 'Change address', hr: 'Promjena adrese' },
  TransferOwnership: { en: 'Transfer ownership', hr: 'Promjena kupca' },
  Guests: { en: 'Guests', hr: 'Gosti' },
  SolarProject: { en: 'Solar project', hr: 'Sunčana elektrana' },
  Messages: { en: 'Messages', hr: 'Poruke' },
  Message: { en: 'Message', hr: 'Poruka' },
  Settings: { en: 'Settings', hr: 'Postavke' },
  ChangePassword: { en: 'Change password', hr: 'Promjena lozinke' },
  ChangeEmail: { en: 'Change e-mail', hr: 'Promjena e-adrese' },
  Devices: { en: 'Signed-in devices', hr: 'Prijavljeni uređaji' },
};
