entries:
  - { script: কাঁচা, romanization: kãcha, english: 'unripe, raw', partOfSpeech: adjective }
