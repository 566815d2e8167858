entries:
  - { script: করে, romanization: kore, english: 'each, at the rate of' }
