forms:
  - { word: khola, script: খোলা, romanization: khola, english: 'open, to open' }
entries:
  - { script: ধান, romanization: dhan, english: 'paddy, rice in the field', partOfSpeech: noun }
