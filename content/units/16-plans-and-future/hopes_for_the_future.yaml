id: hopes_for_the_future
title: Hopes and dreams
goal: Say what you hope to do one day.
grammar: []
tip:
  title: Thinking, hoping and wishing.
  text: 'Put *bhabchhi*, “I’m thinking,” or *asha kori*, “I hope,” before a sentence in the future: *bhabchhi, gaṛi kinbo* is “I’m thinking of buying a car.” Wishes, dreams and plans follow the *-r* form of a verb instead, as in *gaṛi kenar shôpno*, “the dream of buying a car.”'
words:
  - id: icchha
    script: ইচ্ছা
    romanization: icchha
    english: wish, desire
    partOfSpeech: noun
    regionalVariant: { region: westBengal, script: ইচ্ছে, romanization: icchhe }
    usageNote: 'For a lasting wish, use the *-r* form of a verb and *achhe*. For a passing urge, use the *-te* form and *korchhe*: “I feel like.”'
    culturalNote: “Your wish,” said with *apnar* or *tomar*, leaves a decision to the other person. Listen to the tone, which can be gracious or sulky.
    examples:
      - id: hopes_for_the_future_icchha_1
        script: আমার সুন্দরবন দেখার <ইচ্ছা|ইচ্ছে> আছে।
        english: I’d like to see the Sundarbans.
      - script: আজ রান্না করতে <ইচ্ছা|ইচ্ছে> করছে না।
        english: I don’t feel like cooking today.
  - id: asha_hope
    script: আশা
    romanization: asha
    english: hope
    partOfSpeech: noun
    synonyms: [icchha]
    usageNote: '*asha kori* opens a sentence as “I hope.” It sounds just like *asha*, “to come,” though the two are spelled differently.'
    culturalNote: Letters and emails often begin *asha kori bhalo achhen*, “I hope you are well.” Asha is also a woman’s name.
    examples:
      - id: hopes_for_the_future_asha_hope_1
        script: আশা করি আবার দেখা হবে।
        english: I hope we’ll meet again.
      - script: এখনো একটু আশা আছে।
        english: There’s still a little hope.
  - id: shopno
    script: স্বপ্ন
    romanization: shôpno
    english: dream
    partOfSpeech: noun
    usageNote: You “see” a dream, with *dêkha*, whether asleep or planning your life. The spelling has a silent letter after the *sh*.
    culturalNote: Folk belief says that a dream seen at dawn comes true, and people still quote it, half joking, over breakfast.
    examples:
      - script: আমার স্বপ্ন ডাক্তার হওয়া।
        english: My dream is to become a doctor.
      - id: hopes_for_the_future_shopno_2
        script: কাল রাতে একটা স্বপ্ন দেখেছি।
        english: I had a dream last night.
  - id: bhaba
    script: ভাবা
    romanization: bhaba
    english: to think
    partOfSpeech: verb
    synonyms: [mone_kora, mone_howa]
    usageNote: 'To think about someone is to think their *kôtha*: *tomar kôtha bhabchhi*. For “I think so,” use *mone hôy* instead.'
    culturalNote: '*bhebe dekhi*, “let me think it over,” is a courteous way out of a shop or a proposal you are unsure about.'
    examples:
      - id: hopes_for_the_future_bhaba_1
        script: ভাবছি, একটা গাড়ি কিনব।
        english: I’m thinking of buying a car.
      - script: একটু ভেবে বলুন।
        english: Think it over and tell me.
  - id: bhobishshot
    script: ভবিষ্যৎ
    romanization: bhobishshôt
    english: future
    partOfSpeech: noun
    forms:
      - { script: ভবিষ্যতে, romanization: bhobishshôte, english: in the future }
      - { script: ভবিষ্যতের, romanization: bhobishshôter, english: of the future }
    usageNote: You will mostly need *bhobishshôte*, “in the future.” In a warning it means “from now on.”
    culturalNote: Parents bring up this word whenever exams come near, and many put a large share of their income into private tutors for the sake of it.
    examples:
      - script: ভবিষ্যতে কী করতে চাও?
        english: What do you (familiar) want to do in the future?
      - script: মেয়ের ভবিষ্যতের কথা ভাবছি।
        english: I’m thinking about my daughter’s future.
  - id: ekdin
    script: একদিন
    romanization: êkdin
    english: one day, someday
    partOfSpeech: adverb
    usageNote: With a future verb it means “someday,” and with a past one it starts a story. For “another day,” say *arek din*.
    culturalNote: New acquaintances often ask you to come over “one day.” The goodwill is real, but it becomes an invitation only when a day is named.
    examples:
      - script: একদিন আমাদের বাড়িতে আসুন।
        english: Come over to our house sometime.
      - script: একদিন আমিও বাংলায় বই লিখব।
        english: Someday I’ll write a book in Bengali too.
  - id: porikolpona
    script: পরিকল্পনা
    romanization: porikôlpona
    english: plan
    partOfSpeech: noun
    usageNote: Make one with *kôra* and have one with *achhe*. Take it in five beats, *po-ri-kôl-po-na*.
    culturalNote: It suits serious plans, such as a career or a government project. For the weekend, most people use the English “plan.”
    examples:
      - script: আপনার পরিকল্পনা কী?
        english: What’s your (polite) plan?
      - script: আমরা ব্যবসা করার পরিকল্পনা করছি।
        english: We’re planning to start a business.
exercises:
  - { type: flashcard, word: shopno }
  - { type: matching, words: [icchha, bhaba, bhobishshot, ekdin, porikolpona] }
  - { type: multipleChoice, word: asha_hope, optionLanguage: bengali, distractors: [bhoy, shujog, chinta] }
  - { type: listening, word: porikolpona, distractors: [porikkha, poribar, bhobishshot] }
  - type: listening
    sentence: hopes_for_the_future_asha_hope_1
    words: [asha_hope]
    distractors:
      - script: আশা করি বৃষ্টি হবে না।
        english: I hope it won’t rain.
      - script: মনে হয় আবার দেরি হবে।
        english: I think I’ll be late again.
      - script: আশা করি ভালো আছেন।
        english: I hope you (polite) are well.
  - type: fillBlank
    sentence: hopes_for_the_future_icchha_1
    words: [icchha]
    gap: দেখার
    distractors: [দেখব, দেখি, দেখলে]
  - type: multipleChoice
    sentence: hopes_for_the_future_bhaba_1
    words: [bhaba]
    distractors:
      - script: একটা গাড়ি কিনেছি।
        english: I’ve bought a car.
      - script: ভাবছি, একটা বাড়ি@bari কিনব।
        english: I’m thinking of buying a house.
      - script: ভাবছি, গাড়িতে যাব।
        english: I’m thinking of going by car.
  - type: sentenceBuilding
    sentence:
      script: ভবিষ্যতে আমি শিক্ষক হতে চাই।
      english: In the future I want to be a teacher.
    words: [bhobishshot]
    placedTileCount: 2
    spareTiles: [চায়, হব]
  - type: fillBlank
    sentence: hopes_for_the_future_shopno_2
    words: [shopno]
    gap: দেখেছি
    distractors: [দেখব, দেখেছেন, দেখছি]
  - type: dialogue
    setting: On the roof with Rina at sunset
    turns:
      - speaker: rina
        script: স্যাম, ভবিষ্যতে কী করতে চাও?
        english: Sam, what do you want to do in the future?
      - intent: Say you would like to open a bookshop
        word: icchha
        script: একটা বইয়ের দোকান খোলার <ইচ্ছা|ইচ্ছে> আছে।
        english: I’d like to open a bookshop.
        distractors:
          - script: একটা বইয়ের দোকানে যাওয়ার <ইচ্ছা|ইচ্ছে> আছে।
            english: I’d like to go to a bookshop.
      - speaker: rina
        script: দারুণ! তোমার দোকানে আমার আঁকা ছবি রাখতে হবে কিন্তু।
        english: Wonderful! You’ll have to keep my paintings in your shop, mind you.
      - intent: Agree, and ask about her dream
        word: shopno
        script: অবশ্যই! আর তোমার স্বপ্ন কী?
        english: Of course! And what’s your (familiar) dream?
        distractors:
          - script: অবশ্যই! আর তোমার ছুটি কবে?
            english: Of course! And when is your (familiar) day off?
          - script: অবশ্যই! আর তোমার সমস্যা কী?
            english: Of course! And what’s your (familiar) problem?
      - speaker: rina
        script: একদিন গ্রামে বাড়ি@bari করব। সেখানে কোনো জ্যাম থাকবে না!
        english: Someday I’ll build a house in the village. There won’t be any traffic jams there!
