forms:
  - { word: pore, script: পরের, romanization: pôrer, english: 'next, following', grammar: possessive }
  - { word: shesh, script: শেষ, romanization: shesh, english: 'end, finished, last' }
