id: not_yet
title: Not yet
goal: Say what you haven’t done.
grammar: [perfect_negative]
tip:
  title: For “haven’t,” add “ni” to the present.
  text: 'The perfect never takes *na*. Go back to the simple present and attach *-ni*: *kheyechhi*, “I have eaten,” becomes *khaini*, “I haven’t eaten,” and *dekhechhen* becomes *dêkhenni*. Keep it apart from *khai na*, which means that you don’t eat the thing at all.'
words:
  - id: ekhono
    script: এখনো
    romanization: êkhono
    english: still, yet
    partOfSpeech: adverb
    usageNote: With a positive verb it means “still,” and with *-ni* it means “not yet.” The short answer “not yet” is *êkhono na*.
    culturalNote: Relatives ask freely whether you have eaten, married or found a job. A smiling *êkhono na* answers all three.
    examples:
      - id: not_yet_not_eaten_yet
        script: এখনো খাইনি।
        english: I haven’t eaten yet.
      - script: তানভীর এখনো <ঘুমাচ্ছে|ঘুমোচ্ছে>।
        english: Tanvir is still sleeping.
  - id: kokhono
    script: কখনো
    romanization: kôkhono
    english: ever
    partOfSpeech: adverb
    searchTerms: [never]
    usageNote: In a question it is “ever,” and with *na* or *-ni* it is “never.” Without the last vowel you have *kôkhon*, “when.”
    culturalNote: Hosts love to ask whether you have ever tasted a dish. Admit that you haven’t, and it is likely to be on the table at your next visit.
    examples:
      - script: কখনো সিলেটে গিয়েছেন?
        english: Have you ever been to Sylhet? (polite)
      - script: বাবা কখনো কফি খান@khawa না।
        english: Dad never drinks coffee.
  - id: bar
    script: বার
    romanization: bar
    english: time (occasion)
    partOfSpeech: noun
    synonyms: [shomoy]
    forms:
      - { script: একবার, romanization: êkbar, english: once }
      - { script: দুবার, romanization: dubar, english: twice }
      - { script: তিনবার, romanization: tinbar, english: three times }
      - { script: অনেকবার, romanization: ônekbar, english: many times }
      - { script: কতবার, romanization: kôtobar, english: how many times }
    usageNote: 'Attach it to a number: *êkbar*, *dubar*, *tinbar*. It counts occasions, while time on the clock is *shômoy*.'
    culturalNote: '*êkbar* softens an invitation or request. *êkbar ashun* is less “come once” than “do drop by.”'
    examples:
      - id: not_yet_seen_twice
        script: সিনেমাটা দুবার দেখেছি।
        english: I’ve seen the movie twice.
      - script: আর একবার বলবেন?
        english: Could you say that one more time? (polite)
  - id: prothom
    script: প্রথম
    romanization: prothom
    english: first
    partOfSpeech: adjective
    forms:
      - { script: প্রথমে, romanization: prothome, english: at first }
    usageNote: It goes before the noun, as in *prothom din*. *ei prothom* means “this is the first time,” and *prothome* is “first of all.”
    culturalNote: A baby’s first mouthful of rice is celebrated as *mukhebhat*, a big occasion in Hindu families and one that some Muslim families mark too.
    examples:
      - id: not_yet_first_time
        script: এই প্রথম কলকাতায় এসেছি।
        english: This is my first time in Kolkata.
      - script: আজ অফিসে আমার প্রথম দিন@din।
        english: Today is my first day at the office.
  - id: cheshta_kora
    script: চেষ্টা করা
    romanization: cheshṭa kôra
    english: to try
    partOfSpeech: verb
    forms:
      - { script: চেষ্টা, romanization: cheshṭa, english: effort }
    usageNote: 'What you try to do comes first: *bujhte cheshṭa korchhi*, or just as often *bojhar cheshṭa korchhi*. It means making an effort, so it is not the verb for trying food or clothes.'
    culturalNote: In reply to an invitation, *cheshṭa korbo* can be a gentle no. If you really mean to come, say *ashbo*.
    examples:
      - id: not_yet_trying_to_understand
        script: আমি বুঝতে চেষ্টা করছি।
        english: I’m trying to understand.
      - script: আবার চেষ্টা করুন।
        english: Try again. (polite)
  - id: sinema
    script: সিনেমা
    romanization: sinema
    english: movie
    partOfSpeech: noun
    searchTerms: [film, cinema]
    usageNote: It is the film itself, and the theater is a *sinema hôl*. People also call a movie a *chhobi*, “picture.”
    culturalNote: Satyajit Ray’s films are known and quoted on both sides of the border. Asking which one to watch first is a good way to start a conversation.
    examples:
      - script: এই সিনেমাটা দেখিনি।
        english: I haven’t seen this movie.
      - script: চলো, আজ একটা সিনেমা দেখি।
        english: Come on, let’s watch a movie today. (familiar)
exercises:
  - { type: multipleChoice, word: prothom, distractors: [notun, onno, purono] }
  - { type: matching, words: [ekhono, kokhono, bar, sinema, cheshta_kora] }
  - type: listening
    sentence: not_yet_seen_twice
    words: [bar, sinema]
    distractors:
      - script: সিনেমাটা একবার দেখেছি।
        english: I’ve seen the movie once.
      - script: সিনেমাটা আবার দেখব।
        english: I’ll watch the movie again.
      - script: সিনেমাটা এখনো দেখিনি।
        english: I haven’t seen the movie yet.
  - type: multipleChoice
    sentence: not_yet_not_eaten_yet
    words: [ekhono]
    optionLanguage: bengali
    distractors:
      - script: এইমাত্র খেয়েছি।
        english: I’ve just eaten.
      - script: এখনো খাচ্ছি।
        english: I’m still eating.
      - script: এখন খাব না।
        english: I won’t eat now.
  - type: fillBlank
    sentence:
      script: আমি কখনো দার্জিলিং যাইনি।
      english: I have never been to Darjeeling.
    words: [kokhono]
    gap: যাইনি
    distractors: [যাননি, যায়নি, যাওনি]
  - type: multipleChoice
    sentence: not_yet_first_time
    words: [prothom]
    distractors:
      - script: আবার কলকাতায় এসেছি।
        english: I’ve come to Kolkata again.
      - script: কখনো কলকাতায় আসিনি।
        english: I have never come to Kolkata.
      - script: এইমাত্র কলকাতায় এসেছি।
        english: I’ve just arrived in Kolkata.
  - type: fillBlank
    sentence:
      script: বাবা এখনো ফেরেননি।
      english: Dad hasn’t come back yet.
    words: [ekhono]
    gap: ফেরেননি
    distractors: [ফিরেছেন, ফিরিনি, ফিরছেন]
  - type: sentenceBuilding
    sentence: not_yet_trying_to_understand
    words: [cheshta_kora]
    placedTileCount: 1
    spareTiles: [করিনি, লিখতে]
  - type: sentenceBuilding
    sentence:
      script: আমি এখনো কাজ শুরু করিনি।
      english: I haven’t started work yet.
    words: [ekhono, shuru]
    placedTileCount: 2
    spareTiles: [শেষ, করেছি]
  - type: dialogue
    setting: Bimal is choosing a film for the evening
    turns:
      - speaker: bimal
        script: তুমি কখনো বাংলা সিনেমা দেখেছ?
        english: Have you ever seen a Bengali movie?
      - intent: Say you haven’t seen one yet
        word: ekhono
        script: না, এখনো দেখিনি।
        english: No, I haven’t seen one yet.
        distractors:
          - script: হ্যাঁ, অনেকবার দেখেছি।
            english: Yes, I’ve seen them many times.
          - script: না, এখন দেখব না।
            english: No, I won’t watch one now.
      - speaker: bimal
        script: তাহলে এটা দেখো@dêkho। ইংরেজি নেই কিন্তু! বুঝতে পারবে?
        english: Then watch this one. There’s no English, mind you! Will you be able to follow?
      - intent: Say you will try, and ask how many times he has seen it
        word: cheshta_kora
        script: চেষ্টা করব। আপনি কতবার দেখেছেন?
        english: I’ll try. How many times have you seen it? (polite)
        distractors:
          - script: চেষ্টা করিনি। আপনি কখন দেখবেন?
            english: I haven’t tried. When will you watch it? (polite)
      - speaker: bimal
        script: বেশি না, দশ বার!
        english: Not many. Ten times!
