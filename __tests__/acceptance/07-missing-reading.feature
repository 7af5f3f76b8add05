Feature: Missing reading

  Scenario: A missing reading blocks the water bill
    Given one flat has no reading
    When the admin enters the tanker cost
    Then posting is blocked
    And the missing flat is named
