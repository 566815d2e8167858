forms:
  - { word: khela, script: খেলাটা, romanization: khêlaṭa, english: the game, grammar: classifier }
entries:
  - { script: খেলা, romanization: khêla, english: 'game, match' }
