id: ask_who_is_there
title: Is anyone there?
goal: Ask about people and whether you know them.
grammar: [plural]
tip:
  title: People take -ra, things take -gulo.
  text: 'Add *-ra* to make people plural and *-gulo* for a particular set of things: *bacchara*, “the children,” and *boigulo*, “the books.” After a number or *ônek*, leave the ending off: *ônek lok*, “a lot of people.”'
words:
  - id: keu
    script: কেউ
    romanization: keu
    english: someone, anyone
    partOfSpeech: pronoun
    searchTerms: [nobody]
    forms:
      - { script: কারও, romanization: karo, english: 'someone’s, anyone’s' }
      - { script: কাউকে, romanization: kauke, english: 'anyone, someone (as an object)' }
    usageNote: 'With *na* or *nei* it means “nobody.” As an object it changes to *kauke*: *kauke chini na*, “I don’t know anyone.”'
    culturalNote: At an open door or an unattended shop, people call out *keu achhen?* rather than walk in.
    examples:
      - script: বাড়িতে কেউ আছেন?
        english: Is anyone home?
      - id: ask_who_is_there_know_nobody
        script: আমি এখানে কাউকে চিনি@chena না।
        english: I don’t know anyone here.
  - id: chena
    script: চেনা
    romanization: chena
    english: to know (a person or place)
    partOfSpeech: verb
    synonyms: [jana]
    searchTerms: [recognize]
    usageNote: You *chena* people and places, and *jana* facts. The person takes *-ke*, and “I know” is *chini*, which sounds just like “sugar.”
    culturalNote: Someone you haven’t met for years may greet you with *chinte parchhen?*, “do you recognize me?”
    examples:
      - script: আপনি কি মিতাকে চেনেন?
        english: Do you know Mita? (polite)
      - script: আমি ওদের বাড়ি@bari চিনি@chena।
        english: I know where their house is.
  - id: lok
    script: লোক
    romanization: lok
    english: man, person
    partOfSpeech: noun
    searchTerms: [people]
    usageNote: '*lokṭa* is “the man,” while *ônek lok* is a crowd of any gender. With a place it tells origin: *ḍhakar lok*.'
    culturalNote: '*lokṭa* is blunt within the man’s hearing. The courteous word is *bhôdrolok*, “gentleman.”'
    examples:
      - id: ask_who_is_there_many_people
        script: এখানে অনেক লোক।
        english: There are a lot of people here.
      - script: ওই লোকটা কে?
        english: Who is that man?
  - id: baccha
    script: বাচ্চা
    romanization: baccha
    english: child
    partOfSpeech: noun
    searchTerms: [kid, baby]
    usageNote: It covers babies and young children of either sex, and baby animals too. The plural is *bacchara*.
    culturalNote: Children go along to weddings, dinners and most other visits, and often stay up as late as the adults.
    examples:
      - script: বাচ্চারা কোথায়?
        english: Where are the children?
      - script: ওদের দুটো বাচ্চা।
        english: They have two kids.
  - id: okhane
    script: ওখানে
    romanization: okhane
    english: there (in sight)
    partOfSpeech: adverb
    forms:
      - { script: ওখান, romanization: okhan, english: there (in “from there”) }
      - { script: ওখানকার, romanization: okhankar, english: of that place }
      - { script: ওখানেই, romanization: okhanei, english: right there }
    usageNote: It pairs with *ekhane*, “here,” as *oṭa* does with *eṭa*. Before *theke* it shortens to *okhan*.
    culturalNote: 'It stretches to distant places too: people ask about life and weather *apnader okhane*, “over where you are,” meaning your home country.'
    examples:
      - script: ওখানে বসুন।
        english: Please sit over there.
      - id: ask_who_is_there_nobody_there
        script: ওখানে কেউ নেই।
        english: There’s nobody there.
  - id: she
    script: সে
    romanization: she
    english: he, she (not present)
    partOfSpeech: pronoun
    synonyms: [uni, o]
    forms:
      - { script: সেও, romanization: sheo, english: he or she too }
      - { script: তার, romanization: tar, english: 'his, her' }
      - { script: তাকে, romanization: take, english: 'him, her' }
      - { script: তারা, romanization: tara, english: they }
      - { script: তাদের, romanization: tader, english: 'their, them' }
    usageNote: 'The same word serves for “he” and “she.” Its other forms start with t: *tar* (his, her), *take* (him, her) and *tara* (they).'
    culturalNote: Keep it for friends and younger people. An elder gets *uni* even when far out of earshot.
    examples:
      - script: আমার এক বন্ধু আছে, সে সিলেটে থাকে।
        english: I have a friend who lives in Sylhet.
      - script: তার নাম কী?
        english: What’s his name?
  - id: theke
    script: থেকে
    romanization: theke
    english: from
    partOfSpeech: postposition
    usageNote: 'It follows the place, which takes no ending: *ḍhaka theke*. From a person is *kachh theke*, as in *mayer kachh theke*.'
    culturalNote: 'Callers introduce themselves by place: *ḍhaka theke bolchhi*, “I’m speaking from Dhaka.”'
    examples:
      - script: মিতা কাল কলকাতা থেকে@theke আসবে।
        english: Mita is coming from Kolkata tomorrow.
      - script: এখান থেকে@theke একটা নিন।
        english: Please take one from here.
exercises:
  - { type: multipleChoice, word: baccha, distractors: [lok, bondhu, bon_sister] }
  - { type: flashcard, word: chena }
  - { type: listening, word: okhane, distractors: [ekhane, ekhon, kothay] }
  - { type: matching, words: [keu, lok, she, theke] }
  - type: listening
    sentence: ask_who_is_there_nobody_there
    words: [keu, okhane]
    distractors:
      - script: ওখানে কিছু নেই।
        english: There’s nothing there.
      - ask_who_is_there_many_people
      - script: ওখানে কে আছে?
        english: Who is there?
  - type: fillBlank
    sentence:
      script: আমি রিনাকে চিনি@chena।
      english: I know Rina.
    words: [chena]
    gap: রিনাকে
    distractors: [রিনার, রিনা]
  - type: fillBlank
    sentence:
      script: বাচ্চারা ভাত খাবে।
      english: The children will eat rice.
    words: [baccha]
    gap: বাচ্চারা
    distractors: [বাচ্চাটা, বাচ্চার]
  - type: multipleChoice
    sentence:
      script: বইগুলো কার?
      english: Whose are the books?
    words: [boi]
    distractors:
      - script: বইটা কার?
        english: Whose is the book?
      - script: বইগুলো কোথায়?
        english: Where are the books?
      - script: ব্যাগগুলো কার?
        english: Whose are the bags?
  - type: sentenceBuilding
    sentence:
      script: সে ঢাকা থেকে@theke আসবে।
      english: He will come from Dhaka.
    words: [she, theke]
    placedTileCount: 1
    spareTiles: [আসব, ঢাকায়]
  - type: dialogue
    setting: At a crowded family party with Mita
    turns:
      - speaker: mita
        script: স্যাম, এখানে একা কেন@keno?
        english: Sam, why are you here on your own?
      - intent: Explain that you don’t know anyone here
        word: keu
        sentence: ask_who_is_there_know_nobody
        distractors:
          - script: আমি এখানে সবাইকে চিনি@chena।
            english: I know everyone here.
      - speaker: mita
        script: আমি তো আছি! আর ওখানে আমার মেয়ে তুলি@name।
        english: Well, I’m here! And over there is my daughter, Tuli.
      - intent: Ask politely who the man over there is
        word: okhane
        sentence:
          script: আর ওখানে উনি কে?
          english: And who is that over there?
        distractors:
          - script: আর ওখানে ওটা কী?
            english: And what is that over there?
          - script: আর ওই ব্যাগটা কার?
            english: And whose is that bag?
      - speaker: mita
        script: মিষ্টির কাছে? উনি বাবার বন্ধু। সবসময় ওখানেই থাকেন!
        english: Next to the sweets? That’s a friend of Dad’s. He’s always right there!
