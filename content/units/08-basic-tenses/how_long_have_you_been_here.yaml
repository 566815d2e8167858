id: how_long_have_you_been_here
title: How long has it been?
goal: Say when you came and how long you will stay.
grammar: [duration]
tip:
  title: If it is still going on, stay in the present.
  text: 'English says “I have been learning for two months,” but Bengali keeps the present and adds *dhore*: *dui mash dhore shikhchhi*. A planned stay needs no word for “for” at all: *êk mash thakbo*. Mark the start with *theke*, the end with *porjonto*, and “ago” with *age*, each after its time word.'
words:
  - id: mash
    script: মাস
    romanization: mash
    english: month
    partOfSpeech: noun
    usageNote: 'Count months with no classifier: *tin mash*. For “this month” or “last month,” add *-e*: *ei mashe*, *gôto mashe*.'
    culturalNote: Bengalis keep their own twelve months beside the international ones. The saying *baro mashe têro parbon*, “thirteen festivals in twelve months,” sums up the year.
    examples:
      - script: আরও এক মাস থাকব।
        english: I’ll stay one more month.
      - script: রিনা গত মাসে কলকাতায় ছিল।
        english: Rina was in Kolkata last month.
  - id: bochhor
    script: বছর
    romanization: bôchhor
    english: year
    partOfSpeech: noun
    usageNote: Like *mash*, it follows a number directly. *ei bôchhor* is “this year,” and *bôchhore êkbar* is “once a year.”
    culturalNote: The Bengali year begins in mid-April with Pohela Boishakh, when people put on new clothes and shopkeepers open fresh account books.
    examples:
      - id: how_long_have_you_been_here_two_years_ago
        script: <দুই|দু> বছর আগে এসেছি।
        english: I came two years ago.
      - script: আমরা বছরে একবার দেশে যাই।
        english: We go back to our home country once a year.
  - id: porshu
    script: পরশু
    romanization: porshu
    english: day after tomorrow, day before yesterday
    partOfSpeech: adverb
    usageNote: 'Like *kal*, it points both ways, and the verb decides: *porshu jabo* is two days ahead, *porshu eshechhi* two days back.'
    culturalNote: '*kal porshu* together means “in a day or two.” From a tailor or a repairer, take it as a hope more than a date.'
    examples:
      - id: how_long_have_you_been_here_leaving_in_two_days
        script: পরশু কলকাতায় যাব।
        english: I’ll go to Kolkata the day after tomorrow.
      - script: মা পরশু এসেছেন।
        english: Mom came the day before yesterday.
  - id: dhore
    script: ধরে
    romanization: dhore
    english: for (a length of time)
    partOfSpeech: postposition
    synonyms: [jonno]
    usageNote: It follows the length of time and stresses that something went on throughout. Leave it out when you say how long you plan to stay.
    culturalNote: It is the natural word for a complaint. *êk ghônṭa dhore boshe achhi*, “I’ve been sitting here for an hour,” greets many a late friend.
    examples:
      - id: how_long_have_you_been_here_learning_six_months
        script: ছয় মাস ধরে@dhore বাংলা শিখছি।
        english: I’ve been learning Bengali for six months.
      - script: ও এক ঘণ্টা ধরে@dhore গান@gan শুনছে।
        english: She’s been listening to music for an hour.
  - id: porjonto
    script: পর্যন্ত
    romanization: porjonto
    english: until, as far as
    partOfSpeech: postposition
    usageNote: 'The word before it takes no ending: *kal porjonto*. Pair it with *theke* for “from … to,” in time or in distance.'
    culturalNote: Seeing a guest off means walking with them at least *dôrja porjonto*, as far as the door, and often right out to the street.
    examples:
      - id: how_long_have_you_been_here_until_friday
        script: শুক্রবার পর্যন্ত আছি।
        english: I’m here until Friday.
      - script: চলুন, ওই বাড়ি@bari পর্যন্ত হাঁটি।
        english: Come, let’s walk as far as that house. (polite)
  - id: kotodin
    script: কতদিন
    romanization: kôtodin
    english: how long (in days)
    partOfSpeech: adverb
    usageNote: Literally “how many days,” it also asks about months and years. For minutes or hours, use *kôtokkhon*.
    culturalNote: '*kôtodin pôre!*, “after how long!”, is the Bengali “long time no see.” Whatever length of stay you announce, your hosts will call it too short.'
    examples:
      - id: how_long_have_you_been_here_how_long_stay
        script: কতদিন থাকবেন?
        english: How long will you stay? (polite)
      - script: কতদিন পরে@pore দেখা হলো!
        english: It’s been so long since we met!
exercises:
  - { type: matching, words: [mash, bochhor, din, shoptaho, ghonta] }
  - { type: multipleChoice, word: porshu, distractors: [aj, ekhon, roj] }
  - { type: listening, word: porjonto, distractors: [theke, jonno, pashe] }
  - type: listening
    sentence: how_long_have_you_been_here_two_years_ago
    words: [bochhor]
    distractors:
      - script: <দুই|দু> মাস আগে এসেছি।
        english: I came two months ago.
      - script: <দুই|দু> বছর পরে@pore আসব।
        english: I’ll come in two years.
      - script: দশ বছর আগে এসেছি।
        english: I came ten years ago.
  - type: multipleChoice
    sentence: how_long_have_you_been_here_leaving_in_two_days
    words: [porshu]
    distractors:
      - script: পরশু কলকাতায় ছিলাম।
        english: I was in Kolkata the day before yesterday.
      - script: কাল কলকাতায় যাব।
        english: I’ll go to Kolkata tomorrow.
      - script: পরশু কলকাতা থেকে@theke ফিরব।
        english: I’ll come back from Kolkata the day after tomorrow.
  - type: fillBlank
    sentence: how_long_have_you_been_here_how_long_stay
    words: [kotodin]
    gap: কতদিন
    distractors: [কোথায়, কেন, কার]
  - type: fillBlank
    sentence:
      script: আমরা তিন বছর ধরে@dhore এখানে আছি।
      english: We’ve been here for three years.
    words: [dhore]
    gap: ধরে@dhore
    distractors: [আগে, পরে@pore]
  - type: sentenceBuilding
    sentence:
      script: সকাল থেকে@theke রাত পর্যন্ত কাজ করি।
      english: I work from morning until night.
    words: [porjonto]
    placedTileCount: 1
    spareTiles: [আগে, করেন]
  - type: sentenceBuilding
    sentence:
      script: আমি পাঁচ মাস ধরে@dhore শিখছি।
      english: I’ve been learning for five months.
    words: [mash, dhore]
    placedTileCount: 1
    spareTiles: [বছর, শিখব]
  - type: dialogue
    setting: The man next door stops you on the stairs
    turns:
      - speaker: neighbor
        script: আপনি তো ভালো বাংলা বলেন! কতদিন ধরে@dhore শিখছেন?
        english: You speak good Bengali! How long have you been learning?
      - intent: Say you have been learning for six months
        word: dhore
        sentence: how_long_have_you_been_here_learning_six_months
        distractors:
          - script: ছয় বছর ধরে@dhore বাংলা শিখছি।
            english: I’ve been learning Bengali for six years.
          - script: ছয় মাস পরে@pore বাংলা শিখব।
            english: I’ll learn Bengali six months from now.
      - speaker: neighbor
        script: সত্যি? এখানে আর কতদিন আছেন?
        english: Really? How much longer are you here?
      - intent: Say you are here until Friday
        word: porjonto
        sentence: how_long_have_you_been_here_until_friday
        distractors:
          - script: শুক্রবার থেকে@theke আছি।
            english: I’ve been here since Friday.
          - script: রবিবার পর্যন্ত আছি।
            english: I’m here until Sunday.
      - speaker: neighbor
        script: এত কম সময়! তাহলে পরশু আমাদের এখানে খাবেন।
        english: So little time! Then you’re eating at our place the day after tomorrow.
