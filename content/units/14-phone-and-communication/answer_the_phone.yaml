id: answer_the_phone
title: Answer the phone
goal: Take a call and ask for someone.
grammar: []
tip:
  title: On the phone, you are “speaking.”
  text: 'Introduce yourself with *bôla* in the continuous: *ami sêm bolchhi*, “this is Sam speaking.” Ask who is calling the same way, with *ke bolchhen?* To ask for someone, just check whether they are there: *rina achhe?* for a friend, or *sêr achhen?* for someone you call *apni*.'
words:
  - id: helo
    script: হ্যালো
    romanization: hêlo
    english: hello (on the phone)
    partOfSpeech: interjection
    synonyms: [assalamu_alaikum, walaikum_assalam, nomoshkar]
    usageNote: Say it when you pick up, and repeat it as a question to check that the other person is still on the line.
    culturalNote: It only opens the line. Once you know that an elder is calling, follow it with *assalamu alaikum* or *nômoshkar*.
    examples:
      - id: answer_the_phone_helo_1
        script: হ্যালো, কে বলছেন?
        english: Hello, who’s speaking? (polite)
      - id: answer_the_phone_helo_2
        script: হ্যালো, আমি স্যাম বলছি।
        english: Hello, this is Sam speaking.
  - id: fon
    script: ফোন
    romanization: fon
    english: phone
    partOfSpeech: noun
    searchTerms: [telephone, mobile, call]
    usageNote: '*fon kôra* is to call, with *-ke* on the person. To answer is *fon dhôra*, to “catch” it, and to hang up is *fon rakha*, to put it down.'
    culturalNote: Calls seldom end with a goodbye. People say *acchha, rakhi*, “well, I’ll put it down,” and often talk for another minute.
    examples:
      - id: answer_the_phone_fon_1
        script: আমি আপনাকে পরে@pore ফোন করব।
        english: I’ll call you later. (polite)
      - script: তানভীর ফোন ধরছে না।
        english: Tanvir isn’t answering the phone.
  - id: kotha_bola
    script: কথা বলা
    romanization: kôtha bôla
    english: to talk
    partOfSpeech: verb
    synonyms: [bola]
    usageNote: Use it for talking in general, and plain *bôla* when you give the words said. The person you talk to takes the possessive plus *shathe* or *shôngge*.
    culturalNote: On a family call the phone is passed from hand to hand with *nao, kôtha bôlo*, “here, talk,” so be ready to greet everyone in the room.
    examples:
      - script: এখন কথা বলতে পারবেন?
        english: Can you talk now? (polite)
      - id: answer_the_phone_kotha_bola_2
        script: আমি রিনার <সাথে|সঙ্গে> কথা বলতে চাই।
        english: I’d like to talk to Rina.
  - id: nombor
    script: নম্বর
    romanization: nômbor
    english: number
    partOfSpeech: noun
    usageNote: Ask for a number with *kôto*, “how much,” rather than *ki*. It also means the points scored on an exam.
    culturalNote: Phone numbers are very often read out in English digits, even in the middle of a Bengali sentence.
    examples:
      - id: answer_the_phone_nombor_1
        script: আপনার ফোন নম্বর কত?
        english: What is your phone number? (polite)
      - script: দুঃখিত, ভুল নম্বর।
        english: Sorry, wrong number.
  - id: maf_korben
    script: মাফ করবেন
    romanization: maf korben
    english: excuse me
    partOfSpeech: phrase
    synonyms: [dukkhito]
    searchTerms: [pardon, sorry]
    usageNote: Literally “you will forgive,” it opens an interruption or a small apology. With someone you call *tumi*, say *maf kôro*.
    culturalNote: The same words are the customary gentle way to decline when someone asks for alms.
    examples:
      - script: মাফ করবেন, আপনার নামটা?
        english: Excuse me, your name is? (polite)
      - script: মাফ করবেন, একটু দেরি হয়ে গেল।
        english: Forgive me, I’m a little late. (polite)
  - id: kichhukkhon
    script: কিছুক্ষণ
    romanization: kichhukkhôn
    english: a while
    partOfSpeech: adverb
    usageNote: Add *pôre* for “in a while” and *age* for “a while ago.” Alone it means “for a while,” as in *kichhukkhôn boshun*.
    culturalNote: It commits the speaker to nothing exact. If a receptionist asks you to sit for *kichhukkhôn*, it is not rude to ask how long.
    examples:
      - id: answer_the_phone_kichhukkhon_1
        script: কিছুক্ষণ পরে@pore ফোন করুন।
        english: Please call in a while.
      - script: আর কিছুক্ষণ বসুন না।
        english: Do stay a while longer. (polite)
exercises:
  - type: flashcard
    word: helo
  - type: multipleChoice
    word: kotha_bola
    distractors: [shona, lekha, jiggesh_kora]
  - type: listening
    word: kichhukkhon
    distractors: [shobshomoy, eimatro, taratari]
  - type: matching
    words: [fon, kotha_bola, maf_korben, nombor, kichhukkhon]
  - type: listening
    sentence: answer_the_phone_helo_1
    words: [helo]
    distractors:
      - script: হ্যালো, কেমন আছেন?
        english: Hello, how are you? (polite)
      - answer_the_phone_helo_2
      - script: হ্যালো, রিনা আছে?
        english: Hello, is Rina there?
  - type: fillBlank
    sentence: answer_the_phone_fon_1
    words: [fon]
    gap: আপনাকে
    distractors: [আপনার, আপনি]
  - type: fillBlank
    sentence: answer_the_phone_nombor_1
    words: [nombor]
    gap: কত
    distractors: [কে, কখন]
  - type: sentenceBuilding
    sentence: answer_the_phone_kotha_bola_2
    words: [kotha_bola]
    placedTileCount: 3
    spareTiles: [চান]
  - type: sentenceBuilding
    sentence: answer_the_phone_kichhukkhon_1
    words: [kichhukkhon]
    placedTileCount: 1
    spareTiles: [আগে, করব]
  - type: dialogue
    setting: You call Rina, and someone else picks up
    turns:
      - speaker: salma
        script: হ্যালো, কে বলছেন?
        english: Hello, who’s speaking?
      - intent: Say who you are, and ask for Rina
        word: bola
        sentence:
          script: আমি স্যাম বলছি। রিনা আছে?
          english: This is Sam speaking. Is Rina there?
        distractors:
          - script: আমি রিনা বলছি। স্যাম আছে?
            english: This is Rina speaking. Is Sam there?
      - speaker: salma
        script: আরে, স্যাম! ও তো ফোন রেখে ছাদে গেছে।
        english: Oh, Sam! She left her phone and went up to the roof.
      - intent: Say that you will call in a while
        word: kichhukkhon
        sentence:
          script: তাহলে কিছুক্ষণ পরে@pore ফোন করব।
          english: Then I’ll call in a while.
        distractors:
          - script: আমি কিছুক্ষণ আগে ফোন করেছি।
            english: I called a while ago.
          - script: তাহলে কাল সকালে ফোন করব।
            english: Then I’ll call tomorrow morning.
      - speaker: salma
        script: আচ্ছা। আগে বলো, দুপুরে খেয়েছ তো?
        english: All right. But first tell me, you did have lunch, didn’t you?
