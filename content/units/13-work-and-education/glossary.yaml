forms:
  - { word: she, script: তার, romanization: tar, english: 'his, her, of that' }
