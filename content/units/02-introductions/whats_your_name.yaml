id: whats_your_name
title: What’s your name?
goal: Give your name and ask who someone is.
grammar: [possessive]
tip:
  title: Add -r to show whose it is.
  text: 'The owner comes first and takes *-r*, or *-er* after a consonant: *rinar ma* is “Rina’s mother” and *omiter baba* is “Amit’s father.” “My” is *amar* and polite “your” is *apnar*. So you ask *apnar nam ki?* and answer *amar nam sêm*.'
words:
  - id: nam
    script: নাম
    romanization: nam
    english: name
    partOfSpeech: noun
    usageNote: Ask with *apnar nam ki?* and answer by putting your own name after *amar nam*. Neither sentence needs a verb.
    culturalNote: 'Many Bengalis have two: a *bhalo nam* for school and documents, and a *ḍak nam* that family and friends call them. The two may sound nothing alike.'
    examples:
      - id: whats_your_name_whats_your_name
        script: আপনার নাম কী?
        english: What’s your name? (polite)
      - id: whats_your_name_my_name_is_sam
        script: আমার নাম স্যাম।
        english: My name is Sam.
  - id: ke
    script: কে
    romanization: ke
    english: who
    partOfSpeech: pronoun
    forms:
      - { script: কার, romanization: kar, english: whose }
      - { script: কাকে, romanization: kake, english: whom, grammar: objective }
      - { script: কারা, romanization: kara, english: who (plural), grammar: plural_pronouns }
      - { script: কাদের, romanization: kader, english: 'whose, whom (plural)', grammar: plural_pronouns }
    usageNote: 'It takes the place of the name you are asking for: *uni ke?* is answered with *uni rina*. “Whose” is *kar*.'
    culturalNote: A knock is answered with a loud *ke?* from inside the house. Asked face to face, *apni ke?* sounds like a challenge, so ask for the person’s name instead.
    examples:
      - script: উনি কে?
        english: Who is he? (polite)
      - id: whats_your_name_whose_tea_is_this
        script: এটা কার চা?
        english: Whose tea is this?
  - id: uni
    script: উনি
    romanization: uni
    english: he, she (polite)
    partOfSpeech: pronoun
    forms:
      - { script: উনিও, romanization: unio, english: he or she too (polite) }
      - { script: ওঁর, romanization: õr, english: 'his, her (polite)' }
      - { script: ওনার, romanization: onar, english: 'his, her (polite, spoken)' }
      - { script: ওঁকে, romanization: õke, english: 'him, her (polite)', grammar: objective }
      - { script: ওনাকে, romanization: onake, english: 'him, her (polite, spoken)', grammar: objective }
      - { script: ওঁরা, romanization: õra, english: they (polite), grammar: plural_pronouns }
      - { script: ওনারা, romanization: onara, english: 'they (polite, spoken)', grammar: plural_pronouns }
      - { script: ওঁদের, romanization: õder, english: 'their, them (polite)', grammar: plural_pronouns }
      - { script: ওনাদের, romanization: onader, english: 'their, them (polite, spoken)', grammar: plural_pronouns }
    usageNote: It means either “he” or “she” and takes the same verb forms as *apni*. For “his” or “her,” say *onar* or *õr*.
    culturalNote: Respect continues when a person is out of the room. Anyone you would call *apni*, such as a teacher or a friend’s parent, is *uni* when you talk about them.
    examples:
      - script: উনি আমার মা।
        english: She is my mother. (polite)
      - script: ওনার নাম করিম।
        english: His name is Karim. (polite)
  - id: bondhu
    script: বন্ধু
    romanization: bondhu
    english: friend
    partOfSpeech: noun
    usageNote: It works for a friend of any gender. For “a friend of mine,” say *amar êk bondhu*.
    culturalNote: The word suggests someone of about your own age, often a classmate. A friend who is a few years older is more likely to be called a big brother or sister.
    examples:
      - script: আমি রিনার বন্ধু।
        english: I’m Rina’s friend.
      - script: মিতা আমার খুব ভালো বন্ধু।
        english: Mita is a very good friend of mine.
  - id: ma
    script: মা
    romanization: ma
    english: mother
    partOfSpeech: noun
    searchTerms: [mom, mum]
    forms:
      - { script: মায়ের, romanization: mayer, english: mother’s }
    usageNote: Use it both to call your mother and to talk about her. The possessive is *mayer*, as in *mayer nam*, “mother’s name.”
    culturalNote: Older people also say *ma* affectionately to a daughter or any young woman. And a startled or delighted person exclaims *o ma!*
    examples:
      - script: আপনার মা কেমন আছেন?
        english: How is your mother? (polite)
      - id: whats_your_name_my_mothers_name_is_anjali
        script: আমার মায়ের নাম অঞ্জলি।
        english: My mother’s name is Anjali.
  - id: baba
    script: বাবা
    romanization: baba
    english: father
    partOfSpeech: noun
    searchTerms: [dad]
    usageNote: 'Pair it with *ma* to say “parents”: *baba-ma* or *ma-baba*. Talking about your father, use polite verbs such as *achhen*.'
    culturalNote: An elder may call a young man *baba* out of fondness, much like “son.” If your friend’s mother says it to you, she has warmed to you.
    examples:
      - id: whats_your_name_he_is_mitas_father
        script: উনি মিতার বাবা।
        english: He is Mita’s father. (polite)
      - script: বাবা ভালো আছেন।
        english: Dad is well.
  - id: ei
    script: এই
    romanization: ei
    english: this (before a noun)
    partOfSpeech: adjective
    synonyms: [eta]
    usageNote: It leans on a noun, as in *ei cha*, “this tea,” while *eṭa* stands alone. You will also hear it in *ei nin*, “here you are.”
    culturalNote: Friends call *ei!* to get each other’s attention, like “hey!” It is too casual for an elder or a stranger.
    examples:
      - script: এই মিষ্টির নাম কী?
        english: What is this sweet called?
      - script: এই নিন, আপনার চা।
        english: Here you are, your tea. (polite)
exercises:
  - { type: matching, words: [nam, bondhu, ma, baba] }
  - { type: listening, word: uni, distractors: [ami, apni, eta] }
  - { type: multipleChoice, word: ke, distractors: [ki_what, kemon, ekhane] }
  - type: listening
    sentence: whats_your_name_whats_your_name
    words: [nam]
    distractors:
      - script: ওনার নাম কী?
        english: What’s his name? (polite)
      - script: আপনার বন্ধু কে?
        english: Who is your friend? (polite)
      - whats_your_name_my_name_is_sam
  - type: fillBlank
    sentence: whats_your_name_my_name_is_sam
    words: [ami, nam]
    gap: আমার
    distractors: [আমি, আপনার]
  - type: multipleChoice
    sentence: whats_your_name_he_is_mitas_father
    words: [baba, uni]
    optionLanguage: bengali
    distractors:
      - script: উনি মিতার মা।
        english: She is Mita’s mother. (polite)
      - script: উনি বাবার বন্ধু।
        english: He is Dad’s friend. (polite)
      - script: উনি আমার বাবা।
        english: He is my father. (polite)
  - type: fillBlank
    sentence: whats_your_name_whose_tea_is_this
    words: [ke]
    gap: কার
    distractors: [কে, কেমন]
  - type: sentenceBuilding
    sentence:
      script: এই চা খুব গরম।
      english: This tea is very hot.
    words: [ei]
    placedTileCount: 1
    spareTiles: [কার, মিষ্টি]
  - type: sentenceBuilding
    sentence: whats_your_name_my_mothers_name_is_anjali
    words: [ma, nam]
    placedTileCount: 1
    spareTiles: [মা, বাবার]
  - type: dialogue
    setting: Your first visit to Mita’s family in Kolkata
    turns:
      - speaker: amit
        script: নমস্কার, আমি অমিত। আপনার নাম?
        english: Hello, I’m Amit. And your name?
      - intent: Give your name and say you’re Rina’s friend
        word: bondhu
        script: আমার নাম স্যাম। আমি রিনার বন্ধু।
        english: My name is Sam. I’m Rina’s friend.
        distractors:
          - script: ওনার নাম স্যাম। উনি রিনার বন্ধু।
            english: That person’s name is Sam. That’s Rina’s friend. (polite)
      - speaker: amit
        script: আচ্ছা, আপনি স্যাম! আসুন, বসুন।
        english: Ah, you’re Sam! Come in, have a seat.
      - intent: An older woman waves. Ask who she is
        word: ke
        script: ধন্যবাদ। উনি কে?
        english: Thank you. Who is she? (polite)
        distractors:
          - script: ধন্যবাদ। ওটা কার?
            english: Thank you. Whose is that?
      - speaker: amit
        script: উনি মিতার মা। এই সব মিষ্টি আপনার জন্য!
        english: She’s Mita’s mother. All these sweets are for you!
