Feature: Audited edit

  Scenario: An admin corrects the amount of an expense
    Given an expense of ₹1,000
    When the admin edits its amount to ₹1,200
    Then its history shows both values
    And its history shows who made the change
