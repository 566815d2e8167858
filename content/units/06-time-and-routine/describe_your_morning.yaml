id: describe_your_morning
title: Your morning
goal: Say what you do each morning.
grammar: []
tip:
  title: Habits use the simple present.
  text: 'The plain present tells what you usually do: *ami roj cha khai*, “I have tea every day.” Say when near the start, with *-e* for “in”: *shôkale*, “in the morning.” Then chain one step to the next with *tarpôr*, and don’t repeat *ami*.'
words:
  - id: shokal
    script: সকাল
    romanization: shôkal
    english: morning
    partOfSpeech: noun
    usageNote: '“In the morning” is *shôkale*, but the ending drops before an hour: *shôkal shatṭay*. Doubled, *shôkal shôkal* means “bright and early.”'
    culturalNote: Morning is the time to buy the day’s fish and vegetables, and markets are busy well before offices open.
    examples:
      - script: কাল সকালে আসুন।
        english: Please come tomorrow morning.
      - script: আমি সকাল <নয়টায়|নটায়> কাজে যাই।
        english: I go to work at nine in the morning.
  - id: otha
    script: ওঠা
    romanization: oṭha
    english: to get up, to get on
    partOfSpeech: verb
    usageNote: 'The vowel rises to u with *ami*: *uṭhi*, but *apni oṭhen*. It also covers boarding a bus and climbing stairs.'
    culturalNote: A guest who is ready to leave says *aj uṭhi*, “I’ll get up for today,” and is usually told to sit a little longer.
    examples:
      - id: describe_your_morning_up_at_six
        script: আমি রোজ <ছয়টায়|ছটায়> উঠি।
        english: I get up at six every day.
      - script: রিকশায় উঠুন।
        english: Please get in the rickshaw.
  - id: ghum
    script: ঘুম
    romanization: ghum
    english: sleep
    partOfSpeech: noun
    usageNote: 'To get up is to “rise from sleep,” *ghum theke oṭha*. When you are sleepy, say *ghum pacchhe* or *ghum ashchhe*, “sleep is coming.”'
    culturalNote: Hosts often greet an overnight guest with *ghum holo?*, “did you get some sleep?”, in place of “good morning.”
    examples:
      - id: describe_your_morning_when_up
        script: আপনি কখন ঘুম থেকে@theke ওঠেন?
        english: What time do you get up? (polite)
      - script: আমার একটু ঘুম দরকার।
        english: I need a little sleep.
  - id: gosol_kora
    script: গোসল করা
    romanization: gosol kôra
    english: to bathe
    partOfSpeech: verb
    regionalVariant: { region: westBengal, script: স্নান করা, romanization: snan kôra }
    searchTerms: [shower]
    usageNote: 'It covers a shower, a bucket bath or a dip in a pond. Only *kôra* changes: *gosol kori* or *snan kori*, “I bathe.”'
    culturalNote: '*gosol* is usual in Bangladesh and among Muslims, and *snan*, casually *chan*, in West Bengal and among Hindus. In summer many people bathe twice a day.'
    examples:
      - id: describe_your_morning_bathe_morning
        script: আমি সকালে <গোসল|স্নান> করি।
        english: I bathe in the morning.
      - script: আপনি এখন <গোসল|স্নান> করবেন?
        english: Will you take a shower now? (polite)
  - id: nashta
    script: নাশতা
    romanization: nashta
    english: breakfast, snack
    partOfSpeech: noun
    regionalVariant: { region: westBengal, script: জলখাবার, romanization: jôlkhabar }
    usageNote: Both *nashta* and *jôlkhabar* mean any light meal, so add *shôkaler* when you need to specify breakfast.
    culturalNote: Flatbread with vegetables or an egg is a weekday standard. A day off may bring *pôroṭa* or puffy fried *luchi*.
    examples:
      - script: আজ <নাশতায়|জলখাবারে> কী আছে?
        english: What’s for breakfast today?
      - id: describe_your_morning_breakfast_at_eight
        script: আমরা আটটায় <নাশতা|জলখাবার> খাই।
        english: We have breakfast at eight.
  - id: tarpor
    script: তারপর
    romanization: tarpôr
    english: after that
    partOfSpeech: adverb
    synonyms: [pore, tahole, tai]
    searchTerms: [then]
    usageNote: It opens the next step in a sequence. For “then” in the sense of “in that case,” use *tahole*.
    culturalNote: 'Listeners prod a storyteller with *tarpôr?*, and friends use it to revive a chat: *tarpôr, ki khôbor?*'
    examples:
      - id: describe_your_morning_tea_then_work
        script: চা খাই, তারপর কাজে যাই।
        english: I have tea, and then I go to work.
      - script: তারপর, কী খবর?
        english: So, what’s new?
  - id: roj
    script: রোজ
    romanization: roj
    english: every day
    partOfSpeech: adverb
    searchTerms: [daily]
    usageNote: 'Put it before other time words: *roj shôkale*, “every morning.” Doubled, *roj roj* complains of “day after day.”'
    culturalNote: '*protidin* means the same and is especially common in Bangladesh. *roj* comes from Persian, like *roja*, the daily Ramadan fast.'
    examples:
      - script: বাবা রোজ সকালে খবর দেখেন।
        english: Dad watches the news every morning.
      - script: আপনি কি রোজ ভাত খান?
        english: Do you eat rice every day? (polite)
exercises:
  - { type: multipleChoice, word: shokal, distractors: [shomoy, ghum, kaj] }
  - { type: flashcard, word: otha }
  - { type: listening, word: gosol_kora, distractors: [otha, khawa, bosha] }
  - { type: matching, words: [ghum, nashta, tarpor, roj, shokal] }
  - type: listening
    sentence: describe_your_morning_breakfast_at_eight
    words: [nashta]
    distractors:
      - script: আমরা সাতটায় <নাশতা|জলখাবার> খাই।
        english: We have breakfast at seven.
      - script: আমরা আটটায় ঘুম থেকে@theke উঠি।
        english: We get up at eight.
      - script: আমরা আটটায় কাজে যাই।
        english: We go to work at eight.
  - type: fillBlank
    sentence: describe_your_morning_up_at_six
    words: [otha, roj]
    gap: উঠি
    distractors: [ওঠেন, ওঠো]
  - type: fillBlank
    sentence: describe_your_morning_bathe_morning
    words: [shokal]
    gap: সকালে
    distractors: [সকালের, সকালটা]
  - type: sentenceBuilding
    sentence: describe_your_morning_when_up
    words: [ghum, otha]
    placedTileCount: 3
    spareTiles: [ওঠো, কাছে]
  - type: sentenceBuilding
    sentence: describe_your_morning_tea_then_work
    words: [tarpor]
    placedTileCount: 2
    spareTiles: [যান, রোজ]
  - type: dialogue
    setting: Karim hopes to find a partner for his morning walk
    turns:
      - speaker: karim
        script: আমি রোজ পাঁচটায় উঠি। স্যাম, তুমি কখন ওঠো?
        english: I get up at five every day. When do you get up, Sam?
      - intent: Admit that you get up at eight
        word: otha
        sentence:
          script: আমি আটটায় ঘুম থেকে@theke উঠি।
          english: I get up at eight.
        distractors:
          - script: আমি আটটায় কাজে যাই।
            english: I go to work at eight.
      - speaker: karim
        script: আটটায়! তারপর?
        english: At eight! And then?
      - intent: Say you bathe and then have breakfast
        word: gosol_kora
        sentence:
          script: <গোসল|স্নান> করি, তারপর <নাশতা|জলখাবার> খাই।
          english: I bathe, and then I have breakfast.
        distractors:
          - script: <নাশতা|জলখাবার> খাই, তারপর <গোসল|স্নান> করি।
            english: I have breakfast, and then I bathe.
      - speaker: karim
        script: তবু ভালো। তানভীরের সকাল হয় বারোটায়!
        english: That’s not so bad. Tanvir’s morning starts at twelve!
