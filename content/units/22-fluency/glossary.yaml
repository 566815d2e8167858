forms:
  - { word: cha, script: চা-টা, romanization: cha-ṭa, english: tea and so on, grammar: echo_words }
  - { word: boi, script: বই-টই, romanization: boi-ṭoi, english: books and so on, grammar: echo_words }
  - { word: golpo, script: গল্প-টল্প, romanization: gôlpo-ṭôlpo, english: chatting and so on, grammar: echo_words }
  - { word: jibon, script: সারাজীবন, romanization: sharajibon, english: all one’s life }
  - { word: ektu, script: একটুর, romanization: ekṭur, english: of a little, grammar: possessive }
  - { word: naki, script: নাকি, romanization: naki, english: 'or (in questions), is it so?, I hear that' }
  - { word: sheta, script: তা, romanization: ta, english: 'that, so (opening a question)' }
entries:
  - { script: এতদিন, romanization: êtodin, english: all this time }
  - { script: এসব, romanization: eshôb, english: all this }
  - { script: আসল, romanization: ashol, english: real, partOfSpeech: adjective }
