import { defineTexts } from '../../shared/i18n/translate';

export const texts = defineTexts('notifications', {
  en: {
    channel: 'Bills, reminders and offers',
    manyNew: 'New messages: {{total}}',
    dueTitle: 'Payment due',
    overdueTitle: 'Payment overdue',
    dueSoon: '{{name}}: {{amount}} is due on {{due}} (as of {{asOf}})',
    dueToday: '{{name}}: {{amount}} is due today (as of {{asOf}})',
    overdue: '{{name}}: {{amount}} was due on {{due}} (as of {{asOf}})',
    dueSoonSeveral:
      '{{name}}: {{amount}} on {{total}} bills, the first due on {{due}} (as of {{asOf}})',
    dueTodaySeveral:
      '{{name}}: {{amount}} on {{total}} bills, the first due today (as of {{asOf}})',
    overdueSeveral:
      '{{name}}: {{amount}} on {{total}} bills, the first was due on {{due}} (as of {{asOf}})',
  },
  hr: {
    channel: 'Računi, podsjetnici i ponude',
    manyNew: 'Novih poruka: {{total}}',
    dueTitle: 'Podsjetnik na plaćanje',
    overdueTitle: 'Rok plaćanja je prošao',
    dueSoon: '{{name}}: {{amount}} dospijeva {{due}} (stanje {{asOf}})',
    dueToday: '{{name}}: {{amount}} dospijeva danas (stanje {{asOf}})',
    overdue: '{{name}}: {{amount}}, rok je bio {{due}} (stanje {{asOf}})',
    dueSoonSeveral:
      '{{name}}: broj računa {{total}}, ukupno {{amount}}, prvi dospijeva {{due}} (stanje {{asOf}})',
    dueTodaySeveral:
      '{{name}}: broj računa {{total}}, ukupno {{amount}}, prvi dospijeva danas (stanje {{asOf}})',
    overdueSeveral:
      '{{name}}: broj računa {{total}}, ukupno {{amount}}, prvi rok bio je {{due}} (stanje {{asOf}})',
  },
});
