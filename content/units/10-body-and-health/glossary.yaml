forms:
  - { word: ektu, script: একটুখানি, romanization: ekṭukhani, english: just a tiny bit }
