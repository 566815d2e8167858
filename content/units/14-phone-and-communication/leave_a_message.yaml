id: leave_a_message
title: Leave a message
goal: Pass on what someone said.
grammar: [reported_speech]
tip:
  title: Report the words in their original tense.
  text: 'Link *bôla* or *janano* to the message with *je*, “that”: *rina bolechhe je o ashbe*, “Rina said that she would come.” Bengali keeps the tense Rina used, so *ashbe* is still “will come.” In quick speech a short pause often replaces *je*.'
words:
  - id: je
    script: যে
    romanization: je
    english: that (linking clauses), who
    partOfSpeech: conjunction
    synonyms: [ke, oi]
    forms:
      - { script: যার, romanization: jar, english: whose, grammar: relative_pairs }
      - { script: যাকে, romanization: jake, english: whom, grammar: relative_pairs }
      - { script: যারা, romanization: jara, english: those who, grammar: relative_pairs }
      - { script: যাদের, romanization: jader, english: those whose, grammar: relative_pairs }
      - { script: যিনি, romanization: jini, english: the one who (polite), grammar: relative_pairs }
    usageNote: It follows verbs of saying, knowing and hearing, and introduces a whole clause. It never points at a thing; that is the job of *oi* or *oṭa*.
    culturalNote: You will also hear it in *ei je*, which means “here you are” as something is handed over and “hey there” when called out.
    examples:
      - id: leave_a_message_je_1
        script: রিনা বলেছে যে ও আসবে।
        english: Rina said that she would come.
      - script: ওকে বলবেন যে আমি ফোন করেছিলাম।
        english: Please tell her that I called.
  - id: mesej
    script: মেসেজ
    romanization: mesej
    english: message
    partOfSpeech: noun
    searchTerms: [text]
    usageNote: Send one with *paṭhano*, or more casually with *kôra* or *dewa*. It means a text; a spoken message is a *khôbor*.
    culturalNote: Many people type Bengali in English letters with no fixed spelling, so *bhalo* may reach you as “valo.”
    examples:
      - script: আমার মেসেজ পেয়েছ?
        english: Did you get my message? (familiar)
      - script: পৌঁছে একটা মেসেজ দিও।
        english: Text me when you arrive. (familiar)
  - id: pathano
    script: পাঠানো
    romanization: paṭhano
    english: to send
    partOfSpeech: verb
    usageNote: 'It works for things and people alike. When you send something for someone’s benefit, add *dewa*: *paṭhiye din*.'
    culturalNote: Neighbors send each other plates of food on festive days, and it is good manners not to send the plate back empty.
    examples:
      - script: ঠিকানাটা পাঠিয়ে দিন@dewa।
        english: Please send the address.
      - script: মা তোমার জন্য আম পাঠিয়েছেন।
        english: Mom has sent mangoes for you. (familiar)
  - id: janano
    script: জানানো
    romanization: janano
    english: to let know
    partOfSpeech: verb
    synonyms: [bola, kotha_bola]
    searchTerms: [inform]
    usageNote: 'This is the causative of *jana*, so mind the extra a: *janbo* is “I’ll know,” and *janabo* is “I’ll let you know.”'
    culturalNote: Greetings, thanks and congratulations are all “made known” with this verb. Asking someone to pass yours on to their parents is a warm way to end a call.
    examples:
      - id: leave_a_message_janano_1
        script: আমি আপনাকে কাল জানাব।
        english: I’ll let you know tomorrow. (polite)
      - script: কিছু লাগলে জানাবেন।
        english: Let me know if you need anything. (polite)
  - id: bhola
    script: ভোলা
    romanization: bhola
    english: to forget
    partOfSpeech: verb
    usageNote: 'It nearly always teams up with *jawa*: *bhule gechhi*, “I’ve forgotten.” What you forgot to do takes *-te*.'
    culturalNote: '*amader bhule gechho?*, “have you forgotten us?”, is an affectionate complaint that you have not called. Answer it with a promise to visit.'
    examples:
      - id: leave_a_message_bhola_1
        script: আমি ফোন করতে ভুলে@bhola গেছি।
        english: I forgot to call.
      - script: ছাতা নিতে ভুলবেন না।
        english: Don’t forget to take an umbrella. (polite)
  - id: sheta
    script: সেটা
    romanization: sheṭa
    english: that (thing mentioned)
    partOfSpeech: pronoun
    synonyms: [oi, je, ota]
    searchTerms: [it]
    forms:
      - { script: সেটাও, romanization: sheṭao, english: that too }
      - { script: সেটার, romanization: sheṭar, english: of that }
      - { script: সেটাই, romanization: sheṭai, english: exactly that }
      - { script: সেগুলো, romanization: shegulo, english: those }
      - { script: তা, romanization: ta, english: that }
      - { script: তাতে, romanization: tate, english: in that }
    usageNote: Use it for something already mentioned, and *oṭa* for something you can point at. The plural is *shegulo*.
    culturalNote: '*sheṭai*, “exactly that,” is how listeners show agreement, often several times in one conversation.'
    examples:
      - id: leave_a_message_sheta_1
        script: সেটা আমি জানি।
        english: I know that.
      - script: একটা মেসেজ পাঠিয়েছি, সেটা দেখো@dekho।
        english: I’ve sent a message; take a look at it. (familiar)
exercises:
  - type: flashcard
    word: pathano
  - type: listening
    word: janano
    distractors: [pathano, bhola, porano]
  - type: multipleChoice
    word: bhola
    optionLanguage: bengali
    distractors: [janano, pathano, bojhano]
  - type: matching
    words: [janano, sheta, pathano, mesej, bhola]
  - type: multipleChoice
    sentence: leave_a_message_je_1
    words: [je]
    distractors:
      - script: রিনা বলেছে যে ও আসবে না।
        english: Rina said that she wouldn’t come.
      - script: রিনা জানে যে আমি আসব।
        english: Rina knows that I’ll come.
      - script: আমি বলেছি যে রিনা এসেছে।
        english: I said that Rina had come.
  - type: fillBlank
    sentence: leave_a_message_janano_1
    words: [janano]
    gap: জানাব
    distractors: [জানব, জানাবেন]
  - type: listening
    sentence: leave_a_message_sheta_1
    words: [sheta]
    distractors:
      - script: সেটা আমি পাঠাব।
        english: I’ll send that.
      - script: সেটা খুব জরুরি।
        english: That’s very urgent.
      - script: সেটা কে বলেছে?
        english: Who said that?
  - type: fillBlank
    sentence:
      script: উনি জানিয়েছেন যে মিটিং হবে না।
      english: He let us know that there would be no meeting.
    words: [je]
    gap: যে
    distractors: [কেন, কখন]
  - type: sentenceBuilding
    sentence: leave_a_message_bhola_1
    words: [bhola]
    placedTileCount: 2
    spareTiles: [গেছেন]
  - type: dialogue
    setting: Rina’s father answers her phone
    turns:
      - speaker: karim
        script: রিনা তো বাজারে গেছে। ওকে কিছু বলতে হবে?
        english: Rina has gone to the market. Should I tell her anything?
      - intent: Ask him to tell her that you will be late
        word: je
        sentence:
          script: ওকে বলবেন যে আমার দেরি হবে।
          english: Please tell her that I’ll be late.
        distractors:
          - script: ও বলেছে যে ওর দেরি হবে।
            english: She said that she would be late.
      - speaker: karim
        script: আচ্ছা, জানাব। কিন্তু আজকাল আমি সব ভুলে@bhola যাই!
        english: All right, I’ll let her know. But I forget everything these days!
      - intent: Offer to send a message as well
        word: pathano
        sentence:
          script: তাহলে একটা মেসেজও পাঠিয়ে দিচ্ছি।
          english: Then I’ll send a message too.
        distractors:
          - script: আমি তো কোনো মেসেজ পাইনি।
            english: But I haven’t gotten any message.
      - speaker: karim
        script: সেটাই ভালো। আরে, ওর ফোন তো আমার হাতে!
        english: That would be best. Oh, but her phone is in my hand!
