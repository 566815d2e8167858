id: 13
title: Work and education
shortTitle: Work and study
bengaliTitle: { script: পড়াশোনা, romanization: pôṛashona }
description: Talk about your job, your studies and your day at work.
icon: school
isFree: false
lessons:
  - what_do_you_do
  - school_and_college
  - in_bengali_class
  - a_day_at_the_office
  - meet_a_deadline
words:
  - id: beton
    script: বেতন
    romanization: beton
    english: salary
    partOfSpeech: noun
    usageNote: You receive it with *pawa*. It also means school fees, and in West Bengal *maine* is a common word for both.
    culturalNote: Pay is quoted by the month. Relatives may ask the figure outright, and a smiling *chole jay*, “I get by,” is answer enough.
    examples:
      - script: এই মাসের বেতন এখনো পাইনি।
        english: I haven’t gotten this month’s salary yet.
      - script: চাকরিটা ভালো, কিন্তু বেতন কম।
        english: The job is good, but the pay is low.
  - id: khata
    script: খাতা
    romanization: khata
    english: notebook
    partOfSpeech: noun
    usageNote: A *khata* is for writing in and a *boi* is for reading. Exam answer booklets and account books are *khata* too.
    culturalNote: At Bengali New Year many shopkeepers open a fresh ledger, the *halkhata*, and serve sweets to customers who come to settle up.
    examples:
      - script: শব্দটা খাতায় লিখুন।
        english: Please write the word in your notebook.
      - script: আমার একটা নতুন খাতা লাগবে।
        english: I need a new notebook.
  - id: kolej
    script: কলেজ
    romanization: kôlej
    english: college
    partOfSpeech: noun
    usageNote: 'As with a school, you “read” there: *kôleje poṛi*. The first vowel is the open one of “law.”'
    culturalNote: In Bangladesh it usually means grades eleven and twelve. In West Bengal it is where you study for a bachelor’s degree.
    examples:
      - script: আমার বোন কলেজে পড়ে@pora_read:pôṛe।
        english: My sister goes to college.
      - script: ও আমার কলেজের বন্ধু।
        english: He’s a friend of mine from college.
  - id: biggan
    script: বিজ্ঞান
    romanization: biggan
    english: science
    partOfSpeech: noun
    usageNote: The cluster in the middle is said as a double g, whatever the spelling suggests. A scientist is a *biggani*.
    culturalNote: The boson is named after the Bengali physicist Satyendra Nath Bose, who taught in both Dhaka and Kolkata and championed teaching science in Bengali.
    examples:
      - script: আমার বিজ্ঞান পড়তে ভালো লাগে।
        english: I like studying science.
      - script: তিনি স্কুলে বিজ্ঞান পড়ান।
        english: She teaches science at a school.
  - id: ongko
    script: অঙ্ক
    romanization: ôngko
    english: math
    partOfSpeech: noun
    searchTerms: [maths, arithmetic]
    usageNote: It names both the subject and a single problem, so *ôngko kôra* is to do math. Textbooks use the formal *gonit*.
    culturalNote: Someone weak at math is called *ôngke kãcha*, “unripe in math,” and adults cheerfully say it of themselves.
    examples:
      - script: এই অঙ্কটা খুব কঠিন।
        english: This math problem is very hard.
      - script: তুলি@name অঙ্কে খুব ভালো।
        english: Tuli is very good at math.
  - id: krishok
    script: কৃষক
    romanization: krishôk
    english: farmer
    partOfSpeech: noun
    usageNote: This is the neutral, respectful word, used in the news and on forms. In conversation you will also hear *chashi*.
    culturalNote: Rice is the main crop across Bengal. Villages greet the new harvest in late fall with the feast of *nôbanno*, “new rice.”
    examples:
      - script: ওর বাবা কৃষক।
        english: His father is a farmer.
      - script: কৃষকরা মাঠে কাজ করছেন।
        english: The farmers are working in the fields.
  - id: okkhor
    script: অক্ষর
    romanization: ôkkhor
    english: letter (of the alphabet)
    partOfSpeech: noun
    usageNote: Use it for a written character; a letter that you mail is a *chiṭhi*. *ôkkhore ôkkhore* means “to the letter.”
    culturalNote: In the Hindu ceremony of *hatekhoṛi*, often held at Saraswati Puja, an elder guides a small child’s hand through the first letters.
    examples:
      - script: এটা কোন অক্ষর?
        english: Which letter is this?
      - script: আমি বাংলা অক্ষর শিখছি।
        english: I’m learning the Bengali letters.
