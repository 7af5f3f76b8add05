Feature: Claim confirmation

  Scenario: An admin confirms a resident's claim
    Given a resident submits an "I've paid" claim
    When the admin confirms it
    Then the flat shows paid
    And the resident gets a push
