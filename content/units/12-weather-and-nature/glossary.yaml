forms:
  - { word: bheja, script: ভেজা, romanization: bheja, english: 'wet, to get wet' }
