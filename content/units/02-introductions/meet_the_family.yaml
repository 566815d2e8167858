id: meet_the_family
title: Meet the family
goal: Ask a friend about brothers and sisters.
grammar: [tumi, third_person]
tip:
  title: Friends are tumi, and the verb follows.
  text: 'With a friend, *apni* becomes *tumi* and the verb ends in *-o*: *tumi ki kôro?* is “what do you do?” Talking about a friend, use *o* for “he” or “she” and end the verb in *-e*: *o ki kôre?* To say you have a brother, say “my brother exists”: *amar bhai achhe*.'
words:
  - id: tumi
    script: তুমি
    romanization: tumi
    english: you (familiar)
    partOfSpeech: pronoun
    forms:
      - { script: তুমিও, romanization: tumio, english: you too (familiar) }
      - { script: তোমার, romanization: tomar, english: your (familiar) }
      - { script: তোমারও, romanization: tomaro, english: yours too (familiar) }
      - { script: তোমাকে, romanization: tomake, english: 'you, to you (familiar)', grammar: objective }
      - { script: তোমাকেও, romanization: tomakeo, english: to you too (familiar), grammar: objective }
      - { script: তোমরা, romanization: tomra, english: 'you (familiar, plural)', grammar: plural_pronouns }
      - { script: তোমাদের, romanization: tomader, english: 'your, to you (familiar, plural)', grammar: plural_pronouns }
    usageNote: Its present-tense verbs end in *-o*, as in *achho* and *thako*, and “your” is *tomar*. Never mix it with an *apni* verb.
    culturalNote: It is for friends, partners, children and, in many families, parents. An elder may call you *tumi* right away, but you still answer with *apni*.
    examples:
      - id: meet_the_family_how_are_you
        script: তুমি কেমন আছ?
        english: How are you? (familiar)
      - script: তোমার বাড়ি@bari কোথায়?
        english: Where are you from? (familiar)
  - id: o
    script: ও
    romanization: o
    english: he, she (familiar)
    partOfSpeech: pronoun
    synonyms: [uni]
    forms:
      - { script: ওর, romanization: or, english: 'his, her (familiar)' }
      - { script: ওকে, romanization: oke, english: 'him, her (familiar)', grammar: objective }
      - { script: ওরা, romanization: ora, english: they (familiar), grammar: plural_pronouns }
      - { script: ওদের, romanization: oder, english: 'their, them (familiar)', grammar: plural_pronouns }
    usageNote: It means “he” or “she,” and its present-tense verbs end in *-e*. “His” or “her” is *or*.
    culturalNote: Keep it for people you would call *tumi*, such as friends and younger relatives. Using it for someone’s parent sounds disrespectful, so switch to *uni*.
    examples:
      - script: ও আমার বন্ধু।
        english: She’s my friend. (familiar)
      - script: ওর নাম তানভীর।
        english: His name is Tanvir. (familiar)
  - id: bhai
    script: ভাই
    romanization: bhai
    english: brother
    partOfSpeech: noun
    forms:
      - { script: ভাইয়ের, romanization: bhaiyer, english: brother’s }
    usageNote: Add *bôṛo* or *chhoṭo* to say whether he is older or younger. Joined with *bon*, it makes *bhai-bon*, “siblings.”
    culturalNote: 'Male cousins count as brothers too. In Bangladesh, *bhai* is also the everyday way to address a man you don’t know, and it follows a colleague’s name: *korim bhai*.'
    examples:
      - script: তোমার কি ভাই আছে?
        english: Do you have a brother? (familiar)
      - id: meet_the_family_my_brother_lives_in_london
        script: আমার ভাই লন্ডনে থাকে।
        english: My brother lives in London.
  - id: bon_sister
    script: বোন
    romanization: bon
    english: sister
    partOfSpeech: noun
    usageNote: On its own it often suggests a younger sister, so say *bôṛo bon* for an older one. “Sister’s” is *boner*.
    culturalNote: At the Hindu festival of Bhai Phonta, a sister marks her brother’s forehead with sandalwood paste and wishes him a long life. Sweets and presents follow.
    examples:
      - script: আমার বোন আছে।
        english: I have a sister.
      - script: তোমার বোনের নাম কী?
        english: What’s your sister’s name? (familiar)
  - id: boro
    script: বড়
    romanization: bôṛo
    english: big, elder
    partOfSpeech: adjective
    searchTerms: [large]
    usageNote: With things it means “big,” and with relatives “older,” whatever their height. The *ṛ* is a quick flap of the curled tongue.
    culturalNote: Birth order decides what siblings call each other, so people soon ask who is *bôṛo*. Even a year’s difference can earn a title in place of a bare name.
    examples:
      - id: meet_the_family_rina_is_my_older_sister
        script: রিনা আমার বড় বোন।
        english: Rina is my older sister.
      - script: তোমার বাড়ি@bari তো খুব বড়!
        english: Why, your house is really big! (familiar)
  - id: chhoto
    script: ছোট
    romanization: chhoṭo
    english: small, younger
    partOfSpeech: adjective
    searchTerms: [little]
    usageNote: It goes before the noun for “small” or “younger.” In *chhoṭo bhai*, it says nothing about his age now, only that he was born after you.
    culturalNote: Families rank aunts and uncles with it too. The youngest of your mother’s brothers is *chhoṭo mama* for life, even at seventy.
    examples:
      - id: meet_the_family_hes_my_younger_brother
        script: ও আমার ছোট ভাই।
        english: He’s my younger brother. (familiar)
      - script: আমার দেশ খুব ছোট।
        english: My country is very small.
  - id: kora
    script: করা
    romanization: kôra
    english: to do
    partOfSpeech: verb
    searchTerms: [make]
    usageNote: 'The vowel changes with the person: *ami kori*, but *tumi kôro* and *apni kôren*. After a noun it builds new verbs, such as *kaj kôra*, “to work.”'
    culturalNote: “What do you do?” comes early in a first conversation, often followed by what your parents do. It is friendly interest, and you can ask it right back.
    examples:
      - id: meet_the_family_what_do_you_do
        script: তুমি কী করো?
        english: What do you do? (familiar)
      - script: আমি ঢাকায় কাজ করি।
        english: I work in Dhaka.
sentences:
  - id: meet_the_family_what_does_he_do
    script: ও কী করে@kôre?
    english: What does he do? (familiar)
exercises:
  - { type: flashcard, word: tumi }
  - { type: matching, words: [bhai, bon_sister, boro, chhoto, kora] }
  - { type: multipleChoice, word: o, optionLanguage: bengali, distractors: [tumi, ami, apni] }
  - type: listening
    sentence: meet_the_family_rina_is_my_older_sister
    words: [boro, bon_sister]
    distractors:
      - script: রিনা আমার ছোট বোন।
        english: Rina is my younger sister.
      - script: রিনা আমার ভালো বন্ধু।
        english: Rina is a good friend of mine.
      - script: রিনা তোমার বড় বোন।
        english: Rina is your older sister. (familiar)
  - type: fillBlank
    sentence: meet_the_family_how_are_you
    words: [tumi, achhe]
    gap: আছ
    distractors: [আছেন, আছি, আছে]
  - type: sentenceBuilding
    sentence: meet_the_family_hes_my_younger_brother
    words: [o, chhoto, bhai]
    placedTileCount: 1
    spareTiles: [বড়, বোন]
  - type: fillBlank
    sentence: meet_the_family_my_brother_lives_in_london
    words: [thaka, bhai]
    gap: থাকে
    distractors: [থাকি, থাকো]
  - type: multipleChoice
    sentence: meet_the_family_what_do_you_do
    words: [kora, tumi]
    optionLanguage: bengali
    distractors:
      - script: আপনি কী করেন?
        english: What do you do? (polite)
      - meet_the_family_what_does_he_do
      - script: তুমি কোথায় থাকো?
        english: Where do you live? (familiar)
  - type: sentenceBuilding
    sentence:
      script: মিতা আমার বোনের বন্ধু।
      english: Mita is my sister’s friend.
    words: [bon_sister]
    placedTileCount: 1
    spareTiles: [বোন, তোমার]
  - type: dialogue
    setting: Rina shows you family photos
    turns:
      - speaker: rina
        script: আর আপনি না, এখন থেকে@theke তুমি! এই ছবিটা দেখো@dêkho।
        english: No more “apni.” From now on it’s “tumi”! Look at this picture.
      - intent: Ask if that’s her brother, using tumi
        word: bhai
        script: ও কি তোমার ভাই?
        english: Is he your brother? (familiar)
        distractors:
          - script: উনি কি আপনার বাবা?
            english: Is he your father? (polite)
      - speaker: rina
        script: হ্যাঁ, তানভীর। আমার ছোট ভাই।
        english: Yes, that’s Tanvir. My younger brother.
      - intent: Ask what he does
        word: kora
        sentence: meet_the_family_what_does_he_do
        distractors:
          - script: ও কোথায় থাকে?
            english: Where does he live? (familiar)
          - meet_the_family_what_do_you_do
      - speaker: rina
        script: ও ছাত্র। কিন্তু সারাদিন ক্রিকেট খেলে@khêle!
        english: He’s a student. But he plays cricket all day!
