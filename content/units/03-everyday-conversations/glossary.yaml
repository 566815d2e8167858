forms:
  - { word: gorom, script: গরমে, romanization: gôrome, english: in the heat, grammar: locative }
