entries:
  - { script: শেখানো, romanization: shekhano, english: to teach (a skill), partOfSpeech: verb }
