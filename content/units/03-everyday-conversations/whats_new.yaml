id: whats_new
title: What’s new?
goal: Catch up with a friend and go along with them.
grammar: [familiar_request]
tip:
  title: With friends, requests end in -o.
  text: 'To ask a friend to do something, use the *tumi* form of the verb without the pronoun: *dêkho* (“look”), *bôlo* (“tell me”), *dao* (“give”). The handiest is *chôlo*, “let’s go.” Follow it with a “we” verb to suggest a plan: *chôlo, cha khai* is “let’s have tea.”'
words:
  - id: khobor
    script: খবর
    romanization: khôbor
    english: news
    partOfSpeech: noun
    usageNote: '*ki khôbor?* is “what’s new?” and *bhalo* is answer enough. The word also means the news on TV or in the paper.'
    culturalNote: “Taking someone’s news,” *khôbor newa*, means checking in on them. Relatives do it often and will scold you fondly if you go quiet for long.
    examples:
      - script: কী খবর?
        english: What’s new?
      - id: whats_new_i_have_some_good_news
        script: একটা ভালো খবর আছে!
        english: I have some good news!
  - id: jawa
    script: যাওয়া
    romanization: jawa
    english: to go
    partOfSpeech: verb
    usageNote: 'The destination comes first: *baṛi jabo*, “I’ll go home.” With *baṛi* or a city, people often leave off the ending for “to.”'
    culturalNote: To hire a rickshaw or a taxi, name the place and ask *jaben?*, “will you go?” The driver is free to say no.
    examples:
      - id: whats_new_where_are_you_going_to_go
        script: তুমি কোথায় যাবে?
        english: Where will you go? (familiar)
      - script: আমি এখন বাড়ি@bari যাব।
        english: I’m going home now.
  - id: chola
    script: চলা
    romanization: chôla
    english: to move along, to come along
    partOfSpeech: verb
    synonyms: [jawa]
    searchTerms: [let’s go]
    forms:
      - { script: চলো, romanization: chôlo, english: 'let’s go, come along (familiar)' }
      - { script: চলুন, romanization: cholun, english: 'let’s go, please go (polite)' }
    usageNote: Say *chôlo* to a friend and *cholun* to an elder for “let’s go.” The future *cholbe* means “that will do.”
    culturalNote: Asked how life is, many people answer *cholchhe*, “it’s going along.” It is the Bengali “can’t complain.”
    examples:
      - id: whats_new_come_on_lets_have_tea
        script: চলো, চা খাই।
        english: Come on, let’s have tea. (familiar)
      - script: একটু আস্তে চলুন।
        english: Please go a little more slowly. (polite)
  - id: shathe
    script: সাথে
    romanization: shathe
    english: with
    partOfSpeech: postposition
    regionalVariant: { region: westBengal, script: সঙ্গে, romanization: shôngge }
    usageNote: It follows the possessive, as in *amar shathe* or *amar shôngge*, “with me.” It is for company, not for the tool you do something with.
    culturalNote: Bangladesh leans toward *shathe* and West Bengal toward *shôngge*, but both are heard in both places. Hosts often send someone along with a guest who doesn’t know the way.
    examples:
      - id: whats_new_come_along_with_me
        script: আমার <সাথে|সঙ্গে> চলো।
        english: Come along with me. (familiar)
      - script: আমি মায়ের <সাথে|সঙ্গে> থাকি।
        english: I live with my mother.
  - id: aj
    script: আজ
    romanization: aj
    english: today
    partOfSpeech: adverb
    forms:
      - { script: আজকে, romanization: ajke, english: today }
      - { script: আজকের, romanization: ajker, english: today’s }
    usageNote: It usually comes first or right after the subject. In conversation, *ajke* is just as common and means the same.
    culturalNote: '*aj na*, “not today,” is a kind way to decline, because it leaves room for another time. A visitor may likewise leave with *aj ashi*, “I’ll be off for today.”'
    examples:
      - script: আজ খুব গরম।
        english: It’s very hot today.
      - script: আজ আমাদের <সাথে|সঙ্গে> খাও।
        english: Eat with us today. (familiar)
  - id: kaj
    script: কাজ
    romanization: kaj
    english: work, task
    partOfSpeech: noun
    usageNote: It covers a job, a chore or an errand. Add *kôra* to make the verb “to work.”
    culturalNote: '*ekṭu kaj achhe*, “I have something to do,” is the all-purpose excuse for leaving or saying no. You don’t have to explain what it is.'
    examples:
      - id: whats_new_i_have_a_lot_of_work
        script: আজ আমার অনেক কাজ।
        english: I have a lot of work today.
      - script: তুমি কোথায় কাজ করো?
        english: Where do you work? (familiar)
  - id: dekha
    script: দেখা
    romanization: dêkha
    english: to see, to watch
    partOfSpeech: verb
    searchTerms: [look]
    usageNote: One verb covers “see,” “look” and “watch.” The vowel is ê in *dêkho*, “look,” but e in *dekhi*, “I see.”
    culturalNote: '*dekhi*, “let me see,” is often a soft way to avoid saying no. If it is the answer to your invitation, don’t count on a yes.'
    examples:
      - id: whats_new_look_what_a_big_fish
        script: দেখো@dêkho, কী বড় মাছ!
        english: Look, what a big fish! (familiar)
      - script: বাবা রোজ খবর দেখেন।
        english: Dad watches the news every day.
sentences:
  - id: whats_new_give_me_some_tea
    script: আমাকে চা দাও।
    english: Give me some tea. (familiar)
exercises:
  - { type: flashcard, word: khobor }
  - { type: matching, words: [jawa, dekha, aj, kaj, shathe] }
  - type: listening
    sentence: whats_new_come_on_lets_have_tea
    words: [chola]
    distractors:
      - script: চলো, বাড়ি@bari যাই।
        english: Come on, let’s go home. (familiar)
      - script: এসো, এখানে বসো।
        english: Come and sit here. (familiar)
      - whats_new_give_me_some_tea
  - type: multipleChoice
    sentence: whats_new_i_have_a_lot_of_work
    words: [aj, kaj]
    distractors:
      - script: কাল আমার অনেক কাজ।
        english: I have a lot of work tomorrow.
      - script: আজ তোমার অনেক কাজ।
        english: You have a lot of work today. (familiar)
      - script: আজ আমার বন্ধু আসবে।
        english: My friend is coming today.
  - type: fillBlank
    sentence: whats_new_look_what_a_big_fish
    words: [dekha]
    gap: দেখো@dêkho
    distractors: [দেখুন, দেখব]
  - type: fillBlank
    sentence: whats_new_where_are_you_going_to_go
    words: [jawa]
    gap: যাবে
    distractors: [যাব, যাবেন]
  - type: sentenceBuilding
    sentence: whats_new_come_along_with_me
    words: [shathe, chola]
    placedTileCount: 1
    spareTiles: [চলুন, জন্য]
  - type: multipleChoice
    sentence: whats_new_give_me_some_tea
    words: [dewa]
    optionLanguage: bengali
    distractors:
      - ask_for_a_drink_please_give_dad_some_tea
      - script: একটু চা নাও।
        english: Have some tea. (familiar)
      - script: আমাকে ভাত দাও।
        english: Give me some rice. (familiar)
  - type: sentenceBuilding
    sentence: whats_new_i_have_some_good_news
    words: [khobor]
    placedTileCount: 1
    spareTiles: [কাজ, আছি]
  - type: dialogue
    setting: You run into Tanvir at the gate
    turns:
      - speaker: tanvir
        script: আরে স্যাম! কী খবর?
        english: Hey, Sam! What’s new?
      - intent: Say you’re fine and ask what’s new with him
        word: khobor
        script: ভালো। তোমার কী খবর?
        english: Fine. What’s new with you? (familiar)
        distractors:
          - script: ভালো। তোমার নাম কী?
            english: Fine. What’s your name? (familiar)
      - speaker: tanvir
        script: আজ ক্রিকেট খেলা@glossary আছে। আমার <সাথে|সঙ্গে> দেখতে যাবে?
        english: There’s a cricket match today. Will you come and watch it with me?
      - intent: Agree and say “let’s go”
        word: chola
        script: দারুণ! চলো, যাই।
        english: Great! Come on, let’s go. (familiar)
        distractors:
          - script: দুঃখিত, আজ অনেক কাজ।
            english: Sorry, I have a lot of work today.
      - speaker: tanvir
        script: চলো! কিন্তু আগে একটু ফুচকা খাব।
        english: Let’s go! But first we’ll have some fuchka.
