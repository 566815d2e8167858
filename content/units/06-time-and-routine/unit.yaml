id: 6
title: Time and daily routine
shortTitle: Time
bengaliTitle: { script: সময়, romanization: shômoy }
description: Tell the time and talk through your day.
icon: time
isFree: false
lessons:
  - tell_the_time
  - describe_your_morning
  - describe_your_day
  - running_late
  - talk_about_your_week
words:
  - id: egaro
    script: এগারো
    romanization: êgaro
    english: eleven
    partOfSpeech: number
    searchTerms: ['11', ১১]
    usageNote: Numbers from eleven to eighteen each end in *-o* and have to be learned one by one. Eleven o’clock is *êgaroṭa*.
    culturalNote: Cash gifts at Hindu ceremonies traditionally end in a one, such as 11, 101 or 501, which is considered lucky.
    examples:
      - script: রাত এগারোটা বাজে।
        english: It’s eleven at night.
      - script: আমাদের পরিবারে এগারোজন মানুষ।
        english: There are eleven people in our family.
  - id: baro
    script: বারো
    romanization: baro
    english: twelve
    partOfSpeech: number
    searchTerms: ['12', ১২]
    usageNote: Noon is *dupur baroṭa* and midnight is *rat baroṭa*. *baro mash*, “twelve months,” means all year round.
    culturalNote: 'A proverb sums up Bengal’s love of celebration: *baro mashe têro parbon*, thirteen festivals in twelve months.'
    examples:
      - script: দুপুর বারোটায় আসুন।
        english: Please come at twelve noon.
      - script: আমার বোনের বয়স বারো।
        english: My sister is twelve.
  - id: der
    script: দেড়
    romanization: deṛ
    english: one and a half
    partOfSpeech: number
    searchTerms: ['1.5']
    usageNote: Never say *shaṛe êk*. Half past one is *deṛṭa*, and an hour and a half is *deṛ ghônṭa*.
    culturalNote: 'Market prices use it all the time: 150 is *deṛsho* and 1,500 is *deṛ hajar*.'
    examples:
      - script: আমরা দেড়টায় খাব।
        english: We’ll eat at half past one.
      - script: যেতে দেড় ঘণ্টা লাগবে।
        english: It will take an hour and a half to get there.
  - id: arai
    script: আড়াই
    romanization: aṛai
    english: two and a half
    partOfSpeech: number
    searchTerms: ['2.5']
    forms:
      - { script: আড়াইটে, romanization: aṛaiṭe, english: half past two, region: westBengal }
    usageNote: It takes the place of *shaṛe dui*, which nobody says. Half past two is *aṛaiṭa*, or *aṛaiṭe* in Kolkata.
    culturalNote: Shoppers ask for *aṛaisho gram*, 250 grams, when they want a quarter kilo of chilies or sweets.
    examples:
      - script: এখন <আড়াইটা|আড়াইটে> বাজে।
        english: It’s half past two now.
      - script: বাচ্চার বয়স আড়াই বছর।
        english: The child is two and a half.
  - id: ghori
    script: ঘড়ি
    romanization: ghoṛi
    english: clock, watch
    partOfSpeech: noun
    usageNote: The same word serves for the wall and the wrist. To be exact, a wristwatch is *hat-ghoṛi*.
    culturalNote: Doing something *ghoṛi dhore*, “holding the clock,” means doing it exactly on time.
    examples:
      - script: আপনার ঘড়িতে <কয়টা|কটা> বাজে?
        english: What time is it by your watch? (polite)
      - script: এটা আমার বাবার পুরোনো ঘড়ি।
        english: This is my father’s old watch.
  - id: usha
    script: ঊষা
    romanization: usha
    english: dawn (literary)
    partOfSpeech: noun
    synonyms: [shokal]
    usageNote: You will meet it in poems and songs, often as *ushar alo*, “the light of dawn.” In conversation, dawn is *bhor*.
    culturalNote: Usha is the goddess of dawn in the Vedas, and the word is also a woman’s name.
    examples:
      - script: ঊষার আলোয় আকাশ লাল।
        english: The sky is red in the light of dawn.
      - script: রাতের শেষে আসে ঊষা।
        english: At the end of night comes the dawn.
