id: tell_a_folk_tale
title: Once upon a time
goal: Follow and retell a short folk tale.
grammar: []
tip:
  title: How a story moves.
  text: 'Tales often open with the verb ahead of its subject: *êk chhilo raja*, “there once was a king.” Events then run in the simple past, with *-e* forms chaining one action to the next: *bagh dekhe raja kãdlen*, “the king saw a tiger and cried.” A good listener keeps asking *tarpôr?*'
words:
  - id: golpo
    script: গল্প
    romanization: gôlpo
    english: story
    partOfSpeech: noun
    usageNote: 'Watch the verb: *gôlpo bôla* is to tell a story, but *gôlpo kôra* is to chat.'
    culturalNote: The best-loved book of Bengali fairy tales is Thakurmar Jhuli, “Grandmother’s Bag,” published in 1907 and still read at bedtime.
    examples:
      - script: একটা গল্প বলুন না!
        english: Do tell us a story!
      - script: আমরা অনেক রাত পর্যন্ত গল্প করলাম।
        english: We chatted until late at night.
  - id: raja
    script: রাজা
    romanization: raja
    english: king
    partOfSpeech: noun
    usageNote: Storytellers give a king either polite or familiar verbs. In compounds it shortens to *raj*, as in *rajbaṛi*, a palace.
    culturalNote: The title lives on at the table, where hilsa is *machher raja*, the king of fish.
    examples:
      - script: এক দেশে এক রাজা ছিলেন।
        english: In a certain land there was a king.
      - script: ইলিশ মাছের রাজা।
        english: Hilsa is the king of fish.
  - id: bon_forest
    script: বন
    romanization: bon
    english: forest
    partOfSpeech: noun
    searchTerms: [jungle]
    usageNote: It usually sounds the same as *bon*, “sister,” so let the context decide. For overgrown wild land, people also say *jônggol*.
    culturalNote: The great forest of Bengal is the Sundarbans. Hindu and Muslim honey gatherers there both ask Bonbibi, the lady of the forest, to protect them from tigers.
    examples:
      - id: tell_a_folk_tale_bon_forest_1
        script: সেই বনে একটা বাঘ থাকত।
        english: A tiger lived in that forest.
      - script: বনের ভেতরে খুব অন্ধকার।
        english: It’s very dark inside the forest.
  - id: chalak
    script: চালাক
    romanization: chalak
    english: clever
    partOfSpeech: adjective
    usageNote: It often suggests cunning. To praise someone’s intelligence, *buddhiman* is safer.
    culturalNote: 'A proverb warns *oti chalaker gôlay doṛi*: the one who is too clever ends up with a rope around his neck.'
    examples:
      - script: পাখিটা খুব চালাক ছিল।
        english: The bird was very clever.
      - script: চালাক লোক, টাকা আগে নিয়েছে।
        english: He’s a shrewd one, he took the money first.
  - id: boka
    script: বোকা
    romanization: boka
    english: foolish
    partOfSpeech: adjective
    searchTerms: [silly]
    usageNote: It works as an adjective or as “a fool.” *boka banano* is to trick someone.
    culturalNote: In Bengali animal tales the mighty tiger is usually the fool, outwitted by a jackal or a little bird. The word can be affectionate with a child but is rude to an elder.
    examples:
      - id: tell_a_folk_tale_boka_1
        script: বোকা বাঘ কিছুই বুঝল না।
        english: The foolish tiger understood nothing.
      - script: আমাকে বোকা বানাচ্ছ?
        english: Are you (familiar) trying to fool me?
  - id: hasha
    script: হাসা
    romanization: hasha
    english: to laugh, to smile
    partOfSpeech: verb
    usageNote: One verb covers both smiling and laughing. The noun is *hashi*, and *hashi pacchhe* means you feel like laughing.
    culturalNote: If people laugh when you speak Bengali, it is usually from delight. A photographer’s “say cheese” is simply *ekṭu hashun*.
    examples:
      - id: tell_a_folk_tale_hasha_1
        script: গল্প শুনে সবাই হাসল।
        english: Everyone laughed at the story.
      - script: একটু হাসুন!
        english: Smile, please!
  - id: kada
    script: কাঁদা
    romanization: kãda
    english: to cry
    partOfSpeech: verb
    usageNote: Send the first vowel through your nose, since plain *kada* is mud. The noun is *kanna*.
    culturalNote: Tears are expected when a bride leaves her parents’ home after the wedding, and her father often cries as openly as anyone.
    examples:
      - script: বাচ্চাটা কাঁদছে কেন?
        english: Why is the child crying?
      - script: সিনেমাটা দেখে@dekhe খুব কেঁদেছি।
        english: I cried a lot watching that movie.
exercises:
  - { type: flashcard, word: golpo }
  - { type: matching, words: [raja, bon_forest, chalak, hasha, kada] }
  - { type: multipleChoice, word: boka, optionLanguage: bengali, distractors: [chalak, dushtu, obak] }
  - { type: listening, word: raja, distractors: [bagh, golpo, mela] }
  - type: fillBlank
    sentence: tell_a_folk_tale_bon_forest_1
    words: [bon_forest]
    gap: থাকত
    distractors: [থাকতাম, থাকবে, থাকি]
  - type: listening
    sentence: tell_a_folk_tale_hasha_1
    words: [hasha]
    distractors:
      - script: গল্প শুনে সবাই কাঁদল।
        english: Everyone cried at the story.
      - script: গান@gan শুনে সবাই এল।
        english: Everyone came on hearing the song.
      - script: গল্প শুনে রাজা হাসলেন।
        english: The king laughed at the story.
  - type: sentenceBuilding
    sentence:
      script: চালাক পাখিটা বাঘকে বোকা বানাল।
      english: The clever bird fooled the tiger.
    words: [chalak]
    placedTileCount: 2
    spareTiles: [বানাব, বাঘের]
  - type: fillBlank
    sentence:
      script: বাঘ দেখে@dekhe রাজা কাঁদতে শুরু করলেন।
      english: On seeing the tiger, the king began to cry.
    words: [kada]
    gap: কাঁদতে
    distractors: [কাঁদলে, কাঁদবেন, কাঁদেন]
  - type: multipleChoice
    sentence: tell_a_folk_tale_boka_1
    words: [boka]
    distractors:
      - script: চালাক বাঘ সবই বুঝল।
        english: The clever tiger understood everything.
      - script: বোকা বাঘ কিছুই খেল না।
        english: The foolish tiger ate nothing.
      - script: বোকা রাজা কিছুই শুনলেন না।
        english: The foolish king listened to nothing.
  - type: dialogue
    setting: Mita needs help getting Tuli to sleep
    turns:
      - speaker: mita
        script: তুলি@name <ঘুমাচ্ছে|ঘুমোচ্ছে> না। তুমি একটা গল্প বলো না!
        english: Tuli won’t sleep. Go on, you tell her a story!
      - intent: Begin with a foolish tiger who lived in a forest
        word: bon_forest
        script: এক বনে একটা বোকা বাঘ থাকত।
        english: In a forest there lived a foolish tiger.
        distractors:
          - script: এক বনে একটা চালাক বাঘ থাকত।
            english: In a forest there lived a clever tiger.
          - script: এক শহরে এক বোকা রাজা থাকতেন।
            english: In a city there lived a foolish king.
      - speaker: mita
        script: তারপর কী হলো?
        english: What happened then?
      - intent: Say he saw his own face in a pond and began to cry with fear
        word: kada
        script: পুকুরে নিজের মুখ দেখে@dekhe সে ভয়ে কাঁদতে শুরু করল।
        english: He saw his own face in a pond and began to cry with fear.
        distractors:
          - script: পুকুরে নিজের মুখ দেখে@dekhe সে জোরে হাসতে শুরু করল।
            english: He saw his own face in a pond and began to laugh out loud.
      - speaker: mita
        script: দেখো@dêkho, তুলি@name এখনো হাসছে, আর অমিত ঘুমিয়ে পড়েছে!
        english: Look, Tuli is still laughing, and Amit has fallen asleep!
