export const legal = {
  privacy: {
    title: 'Privacy policy',
    sections: [
      {
        title: 'We collect nothing',
        text: 'Ektu has no account, analytics, advertising or tracking. We never receive your name, your answers or anything else about you.',
      },
      {
        title: 'What stays on your phone',
        text: 'Your progress, review words, practice time, settings and subscription status are stored only on this phone, and are left out of cloud backups. Reset progress erases your progress. Deleting the app erases everything.',
      },
      {
        title: 'Purchases',
        text: 'Apple or Google handles your subscription, under its own privacy policy. Ektu asks the store whether your subscription is active, and never sees your payment details.',
      },
      {
        title: 'Course updates',
        text: 'At most once a day, Ektu may download a newer edition of the course. The request contains no identifier, cookie or information about your learning. As with any download, the server that sends the file sees your IP address.',
      },
      {
        title: 'Reminders',
        text: 'The daily reminder is scheduled on your phone. No server sends it.',
      },
    ],
  },
  terms: {
    title: 'Terms of use',
    sections: [
      {
        title: 'Using Ektu',
        text: 'You may use Ektu and its course for your own learning. The first three units, the dictionary, the phrases and the alphabet are free.',
      },
      {
        title: 'Premium',
        text: 'Premium is a monthly or yearly subscription that opens every unit and removes the daily review limit. Your store account is charged the price shown when you confirm the purchase.',
      },
      {
        title: 'Renewal and cancellation',
        text: 'A subscription renews automatically unless you cancel it in your store account at least 24 hours before the period ends. You keep Premium until the end of the period you paid for, and your progress stays afterward. Deleting the app does not cancel a subscription. Refunds are handled by the store.',
      },
      {
        title: 'Accuracy',
        text: 'The course was written by an AI model and has not been reviewed by a native speaker. It is provided as it is. Don’t rely on it alone in a medical, legal or emergency situation.',
      },
      {
        title: 'Your rights',
        text: 'The terms of the store you got Ektu from also apply. Nothing here limits your rights under consumer law.',
      },
    ],
  },
  licenses: {
    title: 'Licenses',
    sections: [
      {
        title: 'Reference data',
        text: 'Spelling, pronunciation and word choice were checked against public data, none of which is included in the app: Google’s language resources (© Google Inc., CC BY 4.0 and Apache 2.0), WikiPron, Wiktionary and UniMorph (their contributors, CC BY-SA), FrequencyWords (Hermit Dave, CC BY-SA 4.0), Apertium and the LibreOffice Bengali dictionary (their contributors, GPL 2.0).',
      },
      {
        title: 'Software and fonts',
        text: 'Ektu is built with these open-source libraries and fonts. Tap one to read its license.',
      },
    ],
  },
} as const;
