entries:
  - { script: ভরা, romanization: bhôra, english: full }
