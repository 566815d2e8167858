entries:
  - { script: ওড়ানো, romanization: oṛano, english: to fly (something), partOfSpeech: verb }
  - { script: নাকি, romanization: naki, english: 'they say, apparently' }
