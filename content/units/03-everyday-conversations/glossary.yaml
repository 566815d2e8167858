forms:
  - { word: gorom, script: গরমে, romanization: gôrome, english: in the heat, grammar: locative }
entries:
  - { script: মাত্র, romanization: matro, english: 'only, as few as' }
  - { script: খেলা, romanization: khêla, english: 'game, match' }
