entries:
  - { script: ধান, romanization: dhan, english: 'paddy, rice in the field', partOfSpeech: noun }
