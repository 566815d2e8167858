id: see_a_doctor
title: See a doctor
goal: Answer a doctor’s questions.
grammar: []
words:
  - id: daktar
    script: ডাক্তার
    romanization: ḍaktar
    english: doctor
    partOfSpeech: noun
  - id: mukh
    script: মুখ
    romanization: mukh
    english: mouth, face
    partOfSpeech: noun
  - id: chokh
    script: চোখ
    romanization: chokh
    english: eye
    partOfSpeech: noun
  - id: boyosh
    script: বয়স
    romanization: bôyosh
    english: age
    partOfSpeech: noun
  - id: showa
    script: শোয়া
    romanization: showa
    english: to lie down
    partOfSpeech: verb
  - id: rokto
    script: রক্ত
    romanization: rôkto
    english: blood
    partOfSpeech: noun
  - id: porikkha
    script: পরীক্ষা
    romanization: porikkha
    english: test, exam
    partOfSpeech: noun
