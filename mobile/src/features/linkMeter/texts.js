import { defineTexts } from '../../shared/i18n/translate';

export const texts = defineTexts('linkMeter', {
  en: {
    heading: 'Take out your bill',
    detail: 'Find these two numbers near its top.',
    bill: 'Bill',
    drawing:
      'A drawing of a bill. The meter code and the customer number are near the top, beside your name and address.',
    code: 'Meter code',
    codeHint: 'The bill may call it OMM or “šifra mjernog mjesta”.',
    customerNumber: 'Customer number',
    customerNumberHint: 'The bill may call it “šifra kupca”.',
    link: 'Link meter',
    skip: 'Skip for now',
    linked: 'Meter linked',
    linkedMany: 'Meters linked',
    mismatchHint:
      "Check both numbers. The meter must also be in this profile's OIB ({{maskedOib}}). If the bill comes in someone else's name, add a profile for them.",
    addProfile: 'Add profile',

    offered: 'Also in your name',
    inactive: 'Inactive contract',
    linkOne: 'Link {{address}}, {{code}}',
    linkOffered: 'Link this meter too',
    linkAll: 'Link all {{number}}',
    notNow: 'Not now',

    sentToCustomer: 'We sent a six-digit code to the address that we have for this customer:',
    noAccess: 'Cannot read that mailbox?',

    codeHeading: 'Enter your link code',
    codeDetail: 'It is the code that we handed or posted to you, and it links all your meters.',
    linkCode: 'Link code',
    linkCodeHint: '12 digits',
    linkByCode: 'Link my meters',
  },
  hr: {
    heading: 'Uzmite svoj račun',
    detail: 'Pri vrhu potražite ova dva broja.',
    bill: 'Račun',
    drawing:
      'Crtež računa. Šifra mjernog mjesta i šifra kupca nalaze se pri vrhu, pokraj Vašeg imena i adrese.',
    code: 'Šifra mjernog mjesta',
    codeHint: 'Na računu može pisati OMM ili obračunsko mjerno mjesto.',
    customerNumber: 'Šifra kupca',
    customerNumberHint: 'Početne nule nisu potrebne.',
    link: 'Poveži brojilo',
    skip: 'Zasad preskoči',
    linked: 'Brojilo je povezano',
    linkedMany: 'Brojila su povezana',
    mismatchHint:
      'Provjerite oba broja. Brojilo mora glasiti i na OIB ovog profila ({{maskedOib}}). Ako račun stiže na drugu osobu, dodajte profil za nju.',
    addProfile: 'Dodaj profil',

    offered: 'Također na Vaše ime',
    inactive: 'Neaktivan ugovor',
    linkOne: 'Poveži {{address}}, {{code}}',
    linkOffered: 'Poveži i ovo brojilo',
    linkAll: 'Poveži sve ({{number}})',
    notNow: 'Ne sada',

    sentToCustomer: 'Poslali smo kod na adresu koju imamo za ovog kupca:',
    noAccess: 'Nemate pristup tom sandučiću?',

    codeHeading: 'Upišite kod za povezivanje',
    codeDetail: 'To je kod koji smo Vam uručili ili poslali poštom. Povezuje sva Vaša brojila.',
    linkCode: 'Kod za povezivanje',
    linkCodeHint: '12 znamenki',
    linkByCode: 'Poveži moja brojila',
  },
});
